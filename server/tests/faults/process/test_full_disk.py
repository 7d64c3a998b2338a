"""The server runs in a mount namespace of its own, with its files on a tmpfs of 4 MiB."""

import shutil
import subprocess

import pytest

from deskline.files.models import StoredFile
from tests.files.uploads import upload_file
from tests.support.programs import require_condition, require_program
from tests.support.responses import get_error

MEBIBYTE = 1024 * 1024
UNSHARE_COMMAND = ["unshare", "--map-root-user", "--mount"]


@pytest.fixture(scope="module")
def mount_point(tmp_path_factory):
    require_program("unshare")
    is_allowed = subprocess.run([*UNSHARE_COMMAND, "true"], check=False).returncode == 0
    require_condition(is_allowed, "this user cannot create a mount namespace")
    return tmp_path_factory.mktemp("disk")


@pytest.fixture
def server_overrides(mount_point):
    return {"DATA_DIRECTORY": mount_point, "TMPDIR": mount_point}


@pytest.fixture
def server_command_prefix(mount_point):
    script = 'mount -t tmpfs -o size=4m tmpfs "$0" && exec "$@"'
    return [*UNSHARE_COMMAND, "sh", "-c", script, mount_point]


# An upload is written twice: to a temporary file, and from there to the data directory.
@pytest.mark.parametrize("size_mebibytes", [8, 3], ids=["temporary_file", "stored_file"])
async def test_upload_that_does_not_fit_is_refused_and_leaves_nothing(
    factory, server, mount_point, alice, size_mebibytes
):
    response = await upload_file(alice.device, bytes(size_mebibytes * MEBIBYTE))

    assert get_error(response) == (507, "storage_full")
    assert await factory.load_rows(StoredFile, owner_id=alice.user.id) == []
    assert shutil.disk_usage(f"/proc/{server.pid}/root{mount_point}").used == 0
