"""Runs a private Asterisk until SIGTERM or the end of stdin, for the end-to-end tests.

    python -m tests.support.run_asterisk [--baresip] [--media-address ADDRESS]

Prints one line of JSON when ready. SIGUSR1 restarts Asterisk and prints the line again.
"""

import argparse
import json
import os
import signal
import sys
import threading
from contextlib import ExitStack

from tests.support import baresip
from tests.support.asterisk import create_asterisk_config, run_asterisk

HANDLED_SIGNALS = {signal.SIGTERM, signal.SIGINT, signal.SIGUSR1}


def terminate_at_end_of_stdin():
    while os.read(sys.stdin.fileno(), 1024):
        pass
    os.kill(os.getpid(), signal.SIGTERM)


def start_programs(stack, config, has_baresip):
    process = stack.enter_context(run_asterisk(config))
    description = {
        "environment": config.get_environment(),
        "asteriskPid": process.pid,
        "directory": str(config.directory),
    }
    if has_baresip:
        description["trunk"] = {
            "controlPort": stack.enter_context(baresip.run_trunk(config)).control_port,
            "number": baresip.TRUNK_NUMBER,
            "toneHz": baresip.TRUNK_TONE_HZ,
        }
        description["deskPhone"] = {
            "controlPort": stack.enter_context(baresip.run_desk_phone(config)).control_port,
            "endpointName": baresip.DESK_PHONE_ENDPOINT,
            "toneHz": baresip.DESK_PHONE_TONE_HZ,
        }
    return description


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--baresip", action="store_true", help="add a trunk and a desk phone")
    parser.add_argument("--media-address", default="127.0.0.1", help="where phones send media")
    options = parser.parse_args()

    signal.pthread_sigmask(signal.SIG_BLOCK, HANDLED_SIGNALS)
    threading.Thread(target=terminate_at_end_of_stdin, daemon=True).start()
    with create_asterisk_config(media_address=options.media_address) as config:
        while True:
            with ExitStack() as stack:
                print(json.dumps(start_programs(stack, config, options.baresip)), flush=True)
                if signal.sigwait(HANDLED_SIGNALS) != signal.SIGUSR1:
                    return


if __name__ == "__main__":
    main()
