"""Draws the demo photos. Each scene shows a defect, or the same spot after its repair."""

from collections.abc import Callable
from io import BytesIO
from random import Random

from PIL import Image, ImageChops, ImageDraw, ImageFilter

from berm.reports.enums import PhotoStage

Canvas = ImageDraw.ImageDraw
Scene = Callable[[Canvas, PhotoStage], None]

PHOTO_SIZE = (800, 600)
GRAIN_STRENGTH = 0.3
ASPHALT, NEW_ASPHALT, CONCRETE, STEEL = "#74787d", "#45484d", "#b5b1a6", "#565c63"
GRASS, HEDGE, WATER, SKY, PAINT = "#6b9455", "#3f6b3a", "#587f9b", "#a3c1de", "#e8e6dc"


def fill_rows(canvas: Canvas, top: int, bottom: int, colour: str) -> None:
    canvas.rectangle((0, top, PHOTO_SIZE[0], bottom), colour)


def draw_pothole(canvas: Canvas, stage: PhotoStage) -> None:
    fill_rows(canvas, 0, 600, ASPHALT)
    for x in range(-40, 800, 250):
        canvas.line((x, 110 - x // 10, x + 160, 94 - x // 10), PAINT, 24)
    if stage is PhotoStage.AFTER:
        canvas.polygon([(190, 220), (600, 190), (630, 470), (210, 500)], NEW_ASPHALT, "#2e3033", 8)
        return
    canvas.line([(90, 280), (170, 300), (240, 345)], "#3d3f43", 7)
    canvas.line([(560, 370), (640, 385), (720, 440)], "#3d3f43", 7)
    canvas.line([(410, 450), (385, 520), (400, 590)], "#3d3f43", 7)
    canvas.ellipse((210, 225, 560, 465), "#46474b")
    canvas.ellipse((320, 210, 600, 420), "#46474b")
    canvas.ellipse((280, 290, 530, 430), "#627686")


def draw_gully(canvas: Canvas, stage: PhotoStage) -> None:
    fill_rows(canvas, 0, 600, "#84868a")
    fill_rows(canvas, 0, 170, "#c2beb2")
    fill_rows(canvas, 170, 215, "#9c998f")
    canvas.rounded_rectangle((240, 250, 560, 470), 14, "#45474b")
    for x in range(272, 530, 56):
        canvas.rounded_rectangle((x, 275, x + 30, 445), 14, "#1d1e21")
    if stage is PhotoStage.BEFORE:
        canvas.chord((150, 380, 520, 660), 180, 360, "#87703f")
        canvas.chord((360, 420, 680, 620), 180, 360, "#7a6539")


def draw_pavers(canvas: Canvas, stage: PhotoStage) -> None:
    fill_rows(canvas, 0, 600, "#5f4a41")
    missing_pavers = {(3, 3), (4, 2), (4, 3), (5, 2)} if stage is PhotoStage.BEFORE else set()
    for row in range(9):
        for column in range(8):
            x, y = column * 130 - row % 2 * 65, row * 70
            colour = ("#a06f5e", "#97675a", "#a87764")[(row * 2 + column * column) % 3]
            is_missing = (row, column) in missing_pavers
            canvas.rectangle((x, y, x + 124, y + 64), "#cbb992" if is_missing else colour)


def draw_culvert(canvas: Canvas, stage: PhotoStage) -> None:
    fill_rows(canvas, 0, 600, GRASS)
    canvas.polygon([(330, 0), (470, 0), (650, 600), (150, 600)], WATER)
    canvas.rectangle((200, 150, 600, 310), CONCRETE)
    canvas.chord((320, 205, 480, 415), 180, 360, "#22272c")
    if stage is PhotoStage.BEFORE:
        for x in range(270, 540, 14):
            canvas.line((x, 430 + x % 50, x + x % 60 - 30, 240 + x % 70), "#a89f55", 6)


def draw_lamp_post(canvas: Canvas, stage: PhotoStage) -> None:
    fill_rows(canvas, 0, 600, SKY)
    canvas.ellipse((60, 110, 280, 170), "#d5e3f0")
    fill_rows(canvas, 450, 600, GRASS)
    top_x = 440 if stage is PhotoStage.BEFORE else 370
    canvas.line([(370, 540), (top_x, 130), (top_x + 30, 100), (top_x + 110, 100)], STEEL, 18)
    lamp_colour = "#3b4046" if stage is PhotoStage.BEFORE else "#fbeaa6"
    canvas.rounded_rectangle((top_x + 80, 88, top_x + 180, 124), 16, lamp_colour)


def draw_verge(canvas: Canvas, stage: PhotoStage) -> None:
    fill_rows(canvas, 0, 220, SKY)
    fill_rows(canvas, 220, 600, GRASS)
    canvas.polygon([(380, 220), (440, 220), (660, 600), (200, 600)], "#a2665a")
    for x in (110, 680):
        canvas.rectangle((x - 14, 180, x + 14, 360), "#5d4634")
        canvas.ellipse((x - 120, 20, x + 120, 250), HEDGE)
    if stage is PhotoStage.BEFORE:
        canvas.line((170, 400, 560, 450), "#5d4634", 26)
        for x, y in ((440, 380), (520, 400), (470, 450), (340, 370)):
            canvas.ellipse((x, y, x + 110, y + 75), HEDGE)


def draw_bridge(canvas: Canvas, stage: PhotoStage) -> None:
    fill_rows(canvas, 0, 600, SKY)
    fill_rows(canvas, 290, 600, CONCRETE)
    canvas.chord((150, 350, 650, 690), 180, 360, "#37434c")
    fill_rows(canvas, 500, 600, WATER)
    rail_y = 255 if stage is PhotoStage.BEFORE else 190
    canvas.line([(0, 190), (290, 190), (400, rail_y), (500, 190), (800, 190)], PAINT, 14)
    for x in range(0, 800, 100):
        canvas.line((x, rail_y if x == 400 else 190, x, 290), PAINT, 10)


def draw_quay_wall(canvas: Canvas, stage: PhotoStage) -> None:
    fill_rows(canvas, 0, 90, GRASS)
    fill_rows(canvas, 90, 600, CONCRETE)
    for x in range(70, 800, 220):
        canvas.line((x, 90, x, 470), "#8f8b81", 5)
    fill_rows(canvas, 440, 470, "#66705a")
    fill_rows(canvas, 470, 600, WATER)
    crack = [(380, 90), (410, 170), (375, 240), (430, 330), (405, 440)]
    colour, width = ("#3a3835", 11) if stage is PhotoStage.BEFORE else ("#d3d0c6", 34)
    canvas.line(crack, colour, width, "curve")


def render_photo(scene: Scene, stage: PhotoStage, variant: int) -> bytes:
    """Return a JPEG of `scene`; each `variant` has its own framing."""
    random = Random(variant)
    image = Image.new("RGB", PHOTO_SIZE)
    scene(ImageDraw.Draw(image), stage)
    left, top = random.randint(0, 120), random.randint(0, 90)
    image = image.resize(PHOTO_SIZE, box=(left, top, left + 680, top + 510))
    if variant % 2:
        image = image.transpose(Image.Transpose.FLIP_LEFT_RIGHT)
    noise = Image.frombytes("L", PHOTO_SIZE, random.randbytes(PHOTO_SIZE[0] * PHOTO_SIZE[1]))
    grain = ImageChops.overlay(image, noise.filter(ImageFilter.SMOOTH).convert("RGB"))
    output = BytesIO()
    Image.blend(image, grain, GRAIN_STRENGTH).save(output, "JPEG", quality=80)
    return output.getvalue()
