"""Ports for programs that bind them later, or again after a restart.

A port from `bind(0)` could meanwhile go to another test process or to an outgoing connection. So
each process reserves a block, between Asterisk's default RTP range and the ephemeral ports.
"""

import itertools
import socket
from contextlib import suppress
from functools import cache

BLOCK_SIZE = 200
BLOCK_FIRST_PORTS = range(20_200, 32_600, BLOCK_SIZE)


def reserve_port_block():
    """Listens on a block's first port until the process exits. Returns ports after that one."""
    for first_port in BLOCK_FIRST_PORTS:
        with suppress(OSError):
            socket.create_server(("127.0.0.1", first_port)).detach()
            return range(first_port + 2, first_port + BLOCK_SIZE)
    raise RuntimeError(f"every port in {BLOCK_FIRST_PORTS} is in use")


def find_free_port():
    """The port before the result is free too, since baresip binds both."""
    for port in itertools.islice(_get_port_cycle(), BLOCK_SIZE):
        if _is_port_free(port - 1) and _is_port_free(port):
            return port
    raise RuntimeError("every port in the block of this process is in use")


@cache
def _get_port_cycle():
    return itertools.cycle(reserve_port_block()[1::2])


def _is_port_free(port):
    with suppress(OSError), socket.socket() as probe:
        probe.bind(("127.0.0.1", port))
        return True
    return False
