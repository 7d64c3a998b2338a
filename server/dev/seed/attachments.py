import av
import numpy as np

from dev.seed.conversation_scripts import ORDERS_CHART

PRICE_LIST_CSV = b"Item,Unit,Price\nNitrile gloves,box,8.40\nPaper towels,case,31.00\n"
WEEKLY_ORDER_COUNTS = (210, 260, 240, 330, 380, 470)


def draw_orders_chart() -> bytes:
    pixels = np.full((600, 900, 3), (248, 250, 255), np.uint8)
    pixels[40:541:100, 50:850] = (210, 218, 232)
    for index, order_count in enumerate(WEEKLY_ORDER_COUNTS):
        is_latest = index == len(WEEKLY_ORDER_COUNTS) - 1
        left = 80 + index * 130
        color = (0, 200, 150) if is_latest else (0, 87, 255)
        pixels[540 - order_count : 540, left : left + 90] = color
    encoder = av.CodecContext.create("png", "w")
    encoder.width, encoder.height, encoder.pix_fmt = 900, 600, "rgb24"
    return b"".join(map(bytes, encoder.encode(av.VideoFrame.from_ndarray(pixels, "rgb24"))))


def create_attachment_content(file_name: str) -> bytes:
    return draw_orders_chart() if file_name == ORDERS_CHART else PRICE_LIST_CSV
