"""Small original media files for the demo, drawn in code."""

import math
import struct
import wave
from io import BytesIO

from PIL import Image, ImageDraw

SAMPLE_RATE = 8_000
BELL_FREQUENCIES = (330, 415, 370, 247, 330, 370, 415, 330)
# Left, top, right, bottom and colour.
BUILDINGS = [
    (60, 60, 420, 190, "#8fb8ff"),
    (500, 60, 900, 190, "#d2aaff"),
    (60, 290, 260, 480, "#fbc866"),
    (700, 290, 900, 480, "#fb9fcd"),
]


def draw_campus_map(file_format: str) -> bytes:
    """`file_format` is a Pillow format, such as PNG or PDF."""
    image = Image.new("RGB", (960, 540), "#e5efe6")
    draw = ImageDraw.Draw(image)
    draw.line((0, 240, 960, 240), fill="white", width=36)
    draw.line((460, 0, 460, 240), fill="white", width=28)
    draw.rounded_rectangle(
        (310, 300, 650, 480), radius=90, fill="#5fe0ac", outline="white", width=8
    )
    for number, (left, top, right, bottom, colour) in enumerate(BUILDINGS, start=1):
        draw.rounded_rectangle((left, top, right, bottom), radius=20, fill=colour)
        centre = ((left + right) / 2, (top + bottom) / 2)
        draw.text(centre, str(number), fill="#111827", anchor="mm", font_size=56)
    content = BytesIO()
    image.save(content, file_format)
    return content.getvalue()


def synthesise_bell() -> bytes:
    """Return a WAV file of eight one-second notes."""
    samples = [
        int(
            12_000
            * (1 - index / SAMPLE_RATE)
            * math.sin(math.tau * frequency * index / SAMPLE_RATE)
        )
        for frequency in BELL_FREQUENCIES
        for index in range(SAMPLE_RATE)
    ]
    content = BytesIO()
    with wave.open(content, "wb") as audio:
        audio.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        audio.writeframes(struct.pack(f"<{len(samples)}h", *samples))
    return content.getvalue()
