import pytest

from deskline.sms.encoding import count_segments


@pytest.mark.parametrize(
    ("character", "repeat_count", "expected_count"),
    [
        ("a", 160, 1),
        ("a", 161, 2),
        ("a", 307, 3),
        ("é", 160, 1),
        ("€", 80, 1),
        ("€", 81, 2),
        ("ç", 70, 1),
        ("ç", 71, 2),
        ("😀", 35, 1),
        ("😀", 36, 2),
    ],
)
def test_count_segments(character, repeat_count, expected_count):
    assert count_segments(character * repeat_count) == expected_count
