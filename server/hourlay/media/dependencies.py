from typing import Annotated

from fastapi import Depends, Request

from hourlay.media.storage import MediaStorage


async def get_media_storage(request: Request) -> MediaStorage:
    storage: MediaStorage = request.app.state.media_storage
    return storage


MediaStorageDep = Annotated[MediaStorage, Depends(get_media_storage)]
