"""Drawn stand-ins for the demo's photos."""

from io import BytesIO
from math import sin

from PIL import Image, ImageDraw

WIDTH = 800
HEIGHT = 560

# Sky, sun, and three hills from far to near.
SCENE_COLOURS = {
    "field": ("#cfeefb", "#fff3b0", "#8fd3b6", "#4fae7d", "#25805a"),
    "sunset": ("#ffd9b3", "#ff8c5a", "#d98aa6", "#95609c", "#4f3f78"),
    "river": ("#e3edff", "#ffffff", "#9dbcf0", "#5b93dd", "#1f62b5"),
}


def draw_scene(name: str) -> bytes:
    sky, sun, *hills = SCENE_COLOURS[name]
    image = Image.new("RGB", (WIDTH, HEIGHT), sky)
    canvas = ImageDraw.Draw(image)
    canvas.circle((WIDTH * 0.68, HEIGHT * 0.32), 70, sun)
    for index, colour in enumerate(hills):
        phase = len(name) + index * 2
        ridge = [(x, 290 + index * 85 + 40 * sin(x / 130 + phase)) for x in range(0, WIDTH + 1, 4)]
        canvas.polygon([*ridge, (WIDTH, HEIGHT), (0, HEIGHT)], colour)
    content = BytesIO()
    image.save(content, "JPEG", quality=90)
    return content.getvalue()
