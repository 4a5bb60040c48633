"""Draws the demo's pictures, so that the repository holds no photographs."""

import io

from PIL import Image, ImageDraw

SIZE = (1600, 1200)
# Wall, floor and accent colours.
ROOM_PALETTES = [
    ("#EFE7DA", "#B08A63", "#5B7F95"),
    ("#DDE6EA", "#C9BFB2", "#C7774F"),
    ("#E8E2D0", "#8F7A66", "#6E8B62"),
    ("#F2EEEA", "#A9B2B8", "#B8963E"),
    ("#E4DAD2", "#9C7B5B", "#7A5C7E"),
]


def draw_room(index: int) -> Image.Image:
    wall_color, floor_color, accent_color = ROOM_PALETTES[index % len(ROOM_PALETTES)]
    image = Image.new("RGB", SIZE, wall_color)
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 860, *SIZE), floor_color)
    draw.rectangle((0, 835, SIZE[0], 865), "white")

    window_x = 300 + index % 3 * 130
    draw.rectangle((window_x, 200, window_x + 480, 620), "#BFE0F5")
    for x, top in ((40, 430), (150, 330), (290, 470)):
        draw.rectangle((window_x + x, top, window_x + x + 95, 620), "#93B4CB")
    draw.rectangle((window_x, 200, window_x + 480, 620), outline="white", width=18)
    draw.line((window_x + 240, 200, window_x + 240, 620), "white", 12)

    if index % 2:
        draw.rectangle((1100, 280, 1350, 862), accent_color, "white", 16)
        draw.ellipse((1135, 570, 1163, 598), "white")
    else:
        draw.rounded_rectangle((700, 690, 1300, 900), 50, accent_color)
        draw.rounded_rectangle((650, 800, 1350, 980), 40, accent_color, wall_color, 6)
    return image


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output = io.BytesIO()
    image.save(output, image_format)
    return output.getvalue()
