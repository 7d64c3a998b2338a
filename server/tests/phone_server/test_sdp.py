import pytest

from deskline.phone_server.errors import InvalidSdpOfferError
from deskline.phone_server.sdp import (
    MAX_SDP_OFFER_BYTES,
    add_missing_media_id,
    request_error_correction,
    rewrite_sdp_offer,
    validate_sdp_offer,
)

AUDIO_OFFER = """v=0
o=- 1 2 IN IP4 127.0.0.1
s=-
t=0 0
m=audio 50000 UDP/TLS/RTP/SAVPF 111 0
c=IN IP4 198.51.100.7
a=rtcp:50001 IN IP4 198.51.100.7
a=candidate:1 1 udp 2122260223 198.51.100.7 50000 typ host
a=end-of-candidates
a=ice-ufrag:abcd
a=ice-pwd:abcdefghijklmnopqrstuvwx
a=fingerprint:sha-256 00:11
a=setup:actpass
a=rtpmap:111 opus/48000/2
a=fmtp:111 useinbandfec=1
a=rtpmap:0 PCMU/8000
""".replace("\n", "\r\n")


def test_rewrite_removes_the_phones_address_and_port():
    offer = rewrite_sdp_offer(AUDIO_OFFER, is_video=False)

    assert "198.51.100.7" not in offer
    assert "50000" not in offer


def test_rewrite_keeps_only_opus():
    offer = rewrite_sdp_offer(AUDIO_OFFER, is_video=False)

    assert "m=audio 9 UDP/TLS/RTP/SAVPF 111\r\n" in offer
    assert "a=fmtp:111 useinbandfec=1" in offer
    assert "PCMU" not in offer


def test_rewrite_gives_same_result_for_bare_line_feeds():
    line_feed_offer = AUDIO_OFFER.replace("\r\n", "\n")

    assert rewrite_sdp_offer(line_feed_offer, is_video=False) == rewrite_sdp_offer(
        AUDIO_OFFER, is_video=False
    )


@pytest.mark.parametrize(
    ("offer", "expected_message"),
    [
        ("", "does not start"),
        (AUDIO_OFFER + "a=x" * MAX_SDP_OFFER_BYTES, "exceeds"),
        (AUDIO_OFFER + "\r\nBYE sip:x SIP/2.0", "line 17"),
        (AUDIO_OFFER.replace("s=-", "s=a\rVia: x"), "line 3"),
        (AUDIO_OFFER.replace("UDP/TLS/RTP/SAVPF", "RTP/AVP"), "DTLS-SRTP"),
        (AUDIO_OFFER.replace("a=fingerprint", "a=other"), "a=fingerprint"),
        (AUDIO_OFFER.replace("opus", "speex"), "no opus"),
        (AUDIO_OFFER.partition("m=")[0], r"has media \[\]"),
    ],
    ids=lambda value: value if len(value) < 20 else "",
)
def test_validate_names_the_defect(offer, expected_message):
    with pytest.raises(InvalidSdpOfferError, match=expected_message):
        validate_sdp_offer(offer)


def test_validate_requires_video_section_for_video_leg():
    with pytest.raises(InvalidSdpOfferError, match="expected"):
        validate_sdp_offer(AUDIO_OFFER, is_video=True)


def test_answer_without_a_media_id_gets_the_offers():
    answer = add_missing_media_id("v=0\r\n", f"{AUDIO_OFFER}a=mid:voice\r\n")

    assert answer == "v=0\r\na=mid:voice\r\n"


def test_answer_with_a_media_id_is_unchanged():
    answer = "v=0\r\na=mid:0\r\n"

    assert add_missing_media_id(answer, f"{AUDIO_OFFER}a=mid:0\r\n") == answer


def test_answer_without_opus_parameters_requests_error_correction():
    answer = request_error_correction("a=rtpmap:111 opus/48000/2\r\na=ptime:20\r\n")

    assert answer == "a=rtpmap:111 opus/48000/2\r\na=fmtp:111 useinbandfec=1\r\na=ptime:20\r\n"


def test_answer_with_opus_parameters_is_unchanged():
    answer = "a=rtpmap:111 opus/48000/2\r\na=fmtp:111 useinbandfec=0\r\n"

    assert request_error_correction(answer) == answer
