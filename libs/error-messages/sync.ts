export const syncErrorMessages: Record<string, string> = {
  unsupported_file: "That file isn't a photo or a PDF.",
  damaged_file: "That file is damaged and can't be read.",
  unreadable_image: "That file is damaged or isn't a photo.",
  file_too_large: "That file is over the 20 MB limit.",
  image_too_large: "That image is over the 50 megapixel limit.",
  picker_failed: "That file couldn't be opened. Try another one.",
  file_lost: "That file is no longer on this phone.",
  storage_unavailable: "The server can't store files right now. Try again later.",
  upload_missing: "An attached file is no longer available. Remove it and add it again.",
  upload_in_use: "That file is already attached to something else.",
  wrong_file_type: "That kind of file can't be used here.",
  device_storage_full: "Couldn't save on this phone. Free up some space and try again.",
};
