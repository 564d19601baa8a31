from collections.abc import Sequence
from io import BytesIO
from itertools import pairwise
from math import hypot

from PIL import Image, ImageDraw

from rabiang.forms.schemas import SIGNATURE_HEIGHT, SIGNATURE_WIDTH, SignatureStroke

# A tap, even with a slight slip of the finger, is shorter than this.
MIN_INK_LENGTH = 20
PEN_WIDTH = 5
# Pillow draws without anti-aliasing, so the image is drawn larger and then reduced.
SUPERSAMPLING = 3


def is_signature_blank(strokes: Sequence[SignatureStroke]) -> bool:
    ink_length = sum(
        hypot(end.x - start.x, end.y - start.y)
        for stroke in strokes
        for start, end in pairwise(stroke)
    )
    return ink_length < MIN_INK_LENGTH


def render_signature_png(strokes: Sequence[SignatureStroke]) -> BytesIO:
    size = (SIGNATURE_WIDTH * SUPERSAMPLING, SIGNATURE_HEIGHT * SUPERSAMPLING)
    image = Image.new("L", size, "white")
    drawing = ImageDraw.Draw(image)
    pen_width = PEN_WIDTH * SUPERSAMPLING
    for stroke in strokes:
        points = [(point.x * SUPERSAMPLING, point.y * SUPERSAMPLING) for point in stroke]
        drawing.line(points, fill="black", width=pen_width)
        for point in points:
            drawing.circle(point, pen_width / 2, fill="black")
    output = BytesIO()
    image.reduce(SUPERSAMPLING).save(output, "PNG")
    return output
