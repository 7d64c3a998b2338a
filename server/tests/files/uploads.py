async def upload_file(device, content=b"content", name="notes.txt", mime="text/plain"):
    """Returns the response."""
    return await device.post("/files", files={"file": ("part", content, mime)}, data={"name": name})


async def create_upload(device, **arguments):
    """Returns the file key."""
    response = await upload_file(device, **arguments)
    return response.raise_for_status().json()["fileKey"]


def list_stored_keys(settings):
    return [path.name for path in (settings.data_directory / "files").iterdir()]
