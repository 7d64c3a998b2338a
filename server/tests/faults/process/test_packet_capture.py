"""Captures a call between phones and a company that runs the server behind a TLS proxy."""

import os
import signal
import ssl
from collections import defaultdict

import dpkt
import pytest
from aiortc.rtp import RtpPacket, is_rtcp

from tests.faults.process.harness import receive_event
from tests.support.programs import require_condition, require_program, run_program
from tests.support.tcp_proxy import TcpProxy

# RFC 7983 tells the protocols on a media port apart by the first byte.
STUN_FIRST_BYTES, DTLS_FIRST_BYTES, RTP_FIRST_BYTES = range(4), range(20, 64), range(128, 192)
# Plain Opus begins each payload with one of a few table-of-contents bytes. Ciphertext is uniform.
MIN_DISTINCT_FIRST_BYTE_COUNT = 25


@pytest.fixture
async def tls_proxy(harness, server, asterisk):
    config = asterisk.config
    ssl_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    ssl_context.load_cert_chain(config.certificate_path, config.private_key_path)
    async with TcpProxy("127.0.0.1", server.port, ssl_context=ssl_context) as proxy:
        harness.server_url = f"https://127.0.0.1:{proxy.port}"
        harness.ssl_context = ssl.create_default_context(cafile=config.certificate_path)
        yield proxy


@pytest.fixture
async def packets(harness, tls_proxy, rtp_ports, tmp_path):
    """The TCP segments and UDP datagrams of one call, at the ports that face the phones."""
    require_program("tcpdump")
    require_condition(os.geteuid() == 0, "a packet capture needs root")
    capture_path = tmp_path / "call.pcap"
    ports = f"tcp port {tls_proxy.port} or udp portrange {rtp_ports[0]}-{rtp_ports[-1]}"
    arguments = ["tcpdump", "-i", "lo", "-Z", "root", "--immediate-mode", "-s", "4096"]
    arguments += ["-w", capture_path, f"host 127.0.0.1 and ({ports})"]
    with run_program(arguments, tmp_path / "tcpdump.log", "listening on") as tcpdump:
        caller, callee = await harness.create_phone(), await harness.create_phone()
        socket = await harness.open_socket(callee.device.tokens.access_token)
        calls = await harness.connect_call(caller, callee)
        await harness.wait_for_continued_audio(*calls)
        await calls[0].hang_up()
        await receive_event(socket, "call_record.new")
        tcpdump.send_signal(signal.SIGINT)
        tcpdump.wait()
    with capture_path.open("rb") as file:
        return [dpkt.ethernet.Ethernet(frame).ip.data for _, frame in dpkt.pcap.Reader(file)]


def test_signalling_is_tls(packets):
    segments = [packet for packet in packets if isinstance(packet, dpkt.tcp.TCP) and packet.data]
    first_payloads = {(item.sport, item.dport): item.data for item in reversed(segments)}
    content = b"".join(packet.data for packet in packets)

    assert {payload[:2] for payload in first_payloads.values()} == {b"\x16\x03"}
    for plain_text in (b"HTTP/1.1", b"SIP/2.0", b"Bearer ", b"a=fingerprint", b"call.updated"):
        assert plain_text not in content


def test_media_is_dtls_srtp(packets):
    datagrams = [packet for packet in packets if isinstance(packet, dpkt.udp.UDP)]
    first_payload_bytes_by_stream = defaultdict(set)
    for datagram in datagrams:
        if datagram.data[0] in RTP_FIRST_BYTES and not is_rtcp(datagram.data):
            payload = RtpPacket.parse(datagram.data).payload
            first_payload_bytes_by_stream[datagram.sport, datagram.dport].add(payload[0])

    known_first_bytes = {*STUN_FIRST_BYTES, *DTLS_FIRST_BYTES, *RTP_FIRST_BYTES}
    assert {datagram.data[0] for datagram in datagrams} <= known_first_bytes
    distinct_counts = [len(values) for values in first_payload_bytes_by_stream.values()]
    assert [count >= MIN_DISTINCT_FIRST_BYTE_COUNT for count in distinct_counts] == [True] * 4
