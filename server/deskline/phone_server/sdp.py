"""Validates a phone's SDP offer, and adapts offer and answer to each other's reader."""

import re

from deskline.phone_server.errors import InvalidSdpOfferError

MAX_SDP_OFFER_BYTES = 32 * 1024

_LINE_PATTERN = re.compile(r"[a-z]=[ -~]*")
_MEDIA_PATTERN = re.compile(r"m=(audio|video) \d+ UDP/TLS/RTP/SAVPF?( \d+)+")
_MEDIA_ID_PATTERN = re.compile(r"^a=mid:\S+", re.MULTILINE)
_OPUS_LINE_PATTERN = re.compile(r"^a=rtpmap:(\d+) opus/\S+", re.MULTILINE)
_CODEC_PATTERN = re.compile(r"a=rtpmap:(\d+) ([\w-]+)/")
_PAYLOAD_ATTRIBUTE_PATTERN = re.compile(r"a=(?:rtpmap|fmtp|rtcp-fb):(\d+) ")
_CODEC_BY_MEDIA_KIND = {"audio": "opus", "video": "vp8"}
_TRANSPORT_ATTRIBUTES = ("a=ice-ufrag:", "a=ice-pwd:", "a=fingerprint:", "a=setup:")
_ADDRESS_LINE_PREFIXES = ("c=", "a=candidate:", "a=end-of-candidates", "a=rtcp:")


def validate_sdp_offer(sdp_offer: str, *, is_video: bool = False) -> None:
    """Raises `InvalidSdpOfferError` unless the offer is one that `create_leg` accepts."""
    _parse_offer(sdp_offer, is_video)


def rewrite_sdp_offer(sdp_offer: str, *, is_video: bool, candidate_line: str | None = None) -> str:
    """Removes every address and unused codec from a valid offer.

    The phone server learns the phone's address from its ICE checks. That works behind NAT, needs no
    candidate gathering, and keeps a phone from pointing media at another host.
    """
    session_lines, *media_sections = _parse_offer(sdp_offer, is_video)
    lines = _remove_addresses(session_lines)
    for section in media_sections:
        media_line, *attribute_lines = _remove_unused_codecs(_remove_addresses(section))
        lines += [media_line, "c=IN IP4 127.0.0.1", *attribute_lines]
        if candidate_line:
            lines.append(candidate_line)
    return "".join(f"{line}\r\n" for line in lines)


def add_missing_media_id(sdp_answer: str, sdp_offer: str) -> str:
    """WebRTC expects the offer's `a=mid` back, which Asterisk omits on a leg without BUNDLE.

    Such a leg has one media section, so the line belongs at the end.
    """
    media_id_match = _MEDIA_ID_PATTERN.search(sdp_offer)
    if media_id_match is None or _MEDIA_ID_PATTERN.search(sdp_answer):
        return sdp_answer
    return f"{sdp_answer}{media_id_match[0]}\r\n"


def request_error_correction(sdp_answer: str) -> str:
    """Asks the phone for Opus in-band FEC. Asterisk omits the parameter, whose default is off."""
    opus_match = _OPUS_LINE_PATTERN.search(sdp_answer)
    if opus_match is None or f"a=fmtp:{opus_match[1]} " in sdp_answer:
        return sdp_answer
    return _OPUS_LINE_PATTERN.sub(r"\g<0>\r\na=fmtp:\1 useinbandfec=1", sdp_answer)


def _parse_offer(sdp_offer: str, is_video: bool) -> list[list[str]]:
    """Returns the session's lines, followed by the lines of each media section."""
    if len(sdp_offer) > MAX_SDP_OFFER_BYTES:
        raise InvalidSdpOfferError(f"sdp_offer exceeds {MAX_SDP_OFFER_BYTES} bytes")
    lines = re.split(r"\r?\n", sdp_offer.strip())
    if lines[0] != "v=0":
        raise InvalidSdpOfferError("sdp_offer does not start with 'v=0'")
    sections: list[list[str]] = [[]]
    for line_number, line in enumerate(lines, start=1):
        if not _LINE_PATTERN.fullmatch(line):
            raise InvalidSdpOfferError(f"sdp_offer line {line_number} is not '<type>=<value>'")
        if line.startswith("m="):
            sections.append([])
        sections[-1].append(line)

    media_kinds = sorted(_check_media_section(section, sections[0]) for section in sections[1:])
    expected_kinds = ["audio", "video"] if is_video else ["audio"]
    if media_kinds != expected_kinds:
        raise InvalidSdpOfferError(f"sdp_offer has media {media_kinds}, expected {expected_kinds}")
    return sections


def _check_media_section(section: list[str], session_lines: list[str]) -> str:
    """Returns the section's media kind."""
    media_match = _MEDIA_PATTERN.fullmatch(section[0])
    if not media_match:
        raise InvalidSdpOfferError("sdp_offer has media other than audio or video over DTLS-SRTP")
    media_kind = media_match[1]
    for attribute in _TRANSPORT_ATTRIBUTES:
        if not any(line.startswith(attribute) for line in session_lines + section):
            raise InvalidSdpOfferError(f"sdp_offer has no '{attribute}' for its {media_kind}")
    if not _find_payload_types(section, _CODEC_BY_MEDIA_KIND[media_kind]):
        raise InvalidSdpOfferError(f"sdp_offer has no {_CODEC_BY_MEDIA_KIND[media_kind]} codec")
    return media_kind


def _find_payload_types(section: list[str], codec_name: str) -> list[str]:
    codec_matches = (_CODEC_PATTERN.match(line) for line in section)
    return [match[1] for match in codec_matches if match and match[2].lower() == codec_name]


def _remove_addresses(lines: list[str]) -> list[str]:
    return [line for line in lines if not line.startswith(_ADDRESS_LINE_PREFIXES)]


def _remove_unused_codecs(section: list[str]) -> list[str]:
    media_kind, _port, transport = section[0].removeprefix("m=").split()[:3]
    payload_types = _find_payload_types(section, _CODEC_BY_MEDIA_KIND[media_kind])
    lines = [f"m={media_kind} 9 {transport} {' '.join(payload_types)}"]
    for line in section[1:]:
        payload_match = _PAYLOAD_ATTRIBUTE_PATTERN.match(line)
        if not payload_match or payload_match[1] in payload_types:
            lines.append(line)
    return lines
