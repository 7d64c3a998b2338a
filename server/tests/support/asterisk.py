import tempfile
from contextlib import contextmanager
from pathlib import Path

from deskline.asterisk.settings import AsteriskSettings
from tests.support.asterisk_config import AsteriskConfig, write_asterisk_config
from tests.support.programs import run_program


@contextmanager
def create_asterisk_config(**options):
    # pytest's temporary paths can exceed the length limit of Asterisk's control socket.
    with tempfile.TemporaryDirectory(prefix="asterisk-") as directory:
        config = AsteriskConfig(Path(directory), **options)
        write_asterisk_config(config)
        yield config


def run_asterisk(config):
    """Runs Asterisk for the length of a `with` block. One `config` can be run many times."""
    arguments = ["asterisk", "-C", config.main_file, "-f", "-n", "-v"]
    return run_program(arguments, config.directory / "asterisk.log", "Asterisk Ready")


def create_asterisk_settings(config, **overrides):
    values = {
        name.removeprefix("ASTERISK_").lower(): value
        for name, value in config.get_environment().items()
    }
    return AsteriskSettings(**values | overrides)
