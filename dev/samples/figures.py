"""Figures are raster images, as in EASA's books, so their labels are not extractable text."""

from collections.abc import Callable

from PIL import Image, ImageDraw, ImageFont

OVERTAKING_HALF_ANGLE = 70
REARWARD_ANGLE = 180


def draw_overtaking_sector() -> Image.Image:
    image = Image.new("RGB", (900, 440), "white")
    drawing = ImageDraw.Draw(image)
    drawing.pieslice(
        (240, 10, 660, 430),
        REARWARD_ANGLE - OVERTAKING_HALF_ANGLE,
        REARWARD_ANGLE + OVERTAKING_HALF_ANGLE,
        fill="#CCE5F3",
        outline="#007FC2",
        width=3,
    )
    drawing.line((240, 220, 640, 220), fill="#007FC2", width=2)
    drawing.polygon([(530, 220), (425, 175), (450, 220), (425, 265)], fill="#222F64")
    labels = {
        (340, 150): f"{OVERTAKING_HALF_ANGLE}°",
        (340, 290): f"{OVERTAKING_HALF_ANGLE}°",
        (120, 220): "Overtaking sector",
        (760, 220): "Direction of flight",
    }
    font = ImageFont.load_default(size=24)
    for position, label in labels.items():
        drawing.text(position, label, fill="black", font=font, anchor="mm")
    return image


FIGURES: dict[str, Callable[[], Image.Image]] = {"overtaking-sector": draw_overtaking_sector}
