from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


async def acquire_password_semaphore(request: Request) -> AsyncIterator[None]:
    async with request.app.state.password_semaphore:
        yield


ClientAddressDep = Annotated[str, Depends(get_client_address)]

# For routes that hash a password. They queue before taking a database connection, so that a
# burst of sign-ins leaves connections and processor time to other calls.
PASSWORD_SEMAPHORE = Depends(acquire_password_semaphore, scope="function")
