"""Landscape pictures for the demo posts, drawn from a random seed."""

import math
from dataclasses import dataclass
from io import BytesIO

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from PIL import Image, ImageColor, ImageDraw, ImageFilter, ImageOps

# Drawn at twice the output size, because ImageDraw does not antialias.
WIDTH, HEIGHT = SIZE = (2000, 1500)
HORIZON_Y = 820
ROAD_START_Y = 1010
RIDGE_COUNT = 5

type Color = tuple[int, ...]


@dataclass(frozen=True)
class Landscape:
    palette_name: str
    seed: int
    has_sea: bool = False


@dataclass(frozen=True)
class Palette:
    zenith: str
    sky: str
    horizon: str
    sun: str
    far_ridge: str
    near_ridge: str
    trees: str
    road: str


PALETTES = {
    "dawn": Palette(
        "#3f4c8c", "#d98ca3", "#ffd9a8", "#fff6dc", "#a58bb5", "#2f3660", "#171b38", "#4b5075"
    ),
    "noon": Palette(
        "#2b7fd4", "#86c3ee", "#e3f3f8", "#ffffff", "#8fb4cf", "#4c8a48", "#1c4a30", "#566070"
    ),
    "mist": Palette(
        "#5f96a3", "#b4d2cd", "#f4f1dc", "#fffdf0", "#8fb5b0", "#28584d", "#102f2b", "#4a5d61"
    ),
    "autumn": Palette(
        "#4c93ad", "#c4d3bd", "#ffe3a3", "#fffbe6", "#d2a982", "#9a4f26", "#4a2415", "#5d4f4b"
    ),
    "sunset": Palette(
        "#35245f", "#d2546a", "#ffb45c", "#fff0bd", "#b0587a", "#3a1f4a", "#190f29", "#4f3b5e"
    ),
    "night": Palette(
        "#070d24", "#182b57", "#4a6aa0", "#eef3ff", "#34508a", "#111c3d", "#060b1c", "#28324f"
    ),
}


def mix_colors(first: str, second: str, second_weight: float) -> Color:
    channel_pairs = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return tuple(round(start + (end - start) * second_weight) for start, end in channel_pairs)


def generate_fractal_noise(random: Generator, octave_count: int) -> NDArray[np.float64]:
    """Return one value of about -1 to 1 per pixel column."""
    noise = np.zeros(WIDTH)
    for octave in range(octave_count):
        knots = random.uniform(-1, 1, 4 * 2**octave + 1)
        noise += np.interp(np.arange(WIDTH), np.linspace(0, WIDTH, len(knots)), knots) / 2**octave
    return noise


def draw_sky(palette: Palette, sun_x: float, sun_y: float, random: Generator) -> Image.Image:
    gradient = Image.linear_gradient("L")
    sky = ImageOps.colorize(gradient, palette.zenith, palette.horizon, mid=palette.sky)
    image = Image.new("RGB", SIZE, palette.horizon)
    image.paste(sky.resize((WIDTH, HORIZON_Y)))

    # The glow and the clouds are blurred at a tenth of the size, which is faster.
    light_mask = Image.new("L", (WIDTH // 10, HEIGHT // 10))
    ImageDraw.Draw(light_mask).circle((sun_x / 10, sun_y / 10), 22, fill=190)
    light_mask = light_mask.filter(ImageFilter.GaussianBlur(16))
    cloud_mask = Image.new("L", light_mask.size)
    for x, y, length in random.uniform((-20, 6, 15), (190, 48, 55), (12, 3)):
        ImageDraw.Draw(cloud_mask).ellipse((x, y, x + length, y + length / 18), fill=95)
    for mask in light_mask, cloud_mask.filter(ImageFilter.GaussianBlur((6, 0.9))):
        image.paste(palette.sun, mask=mask.resize(SIZE))
    ImageDraw.Draw(image).circle((sun_x, sun_y), 68, fill=palette.sun)
    return image


def draw_ridge(image: Image.Image, crest_ys: NDArray[np.float64], color: Color, haze: str) -> None:
    outline = [(0, HEIGHT), *enumerate(crest_ys.tolist()), (WIDTH, HEIGHT)]
    mask = Image.new("1", SIZE)
    ImageDraw.Draw(mask).polygon(outline, fill=1)
    haze_weights = np.clip((np.arange(HEIGHT) - crest_ys.min()) / 900, 0, 0.6)[:, None, None]
    column = np.array(color) * (1 - haze_weights) + np.array(ImageColor.getrgb(haze)) * haze_weights
    fill = Image.fromarray(column.astype(np.uint8)).resize(SIZE, Image.Resampling.NEAREST)
    image.paste(fill, mask=mask)


def draw_mountains(image: Image.Image, palette: Palette, random: Generator) -> None:
    for index in range(RIDGE_COUNT):
        crest_ys = 600 + 88 * index + generate_fractal_noise(random, 7) * (135 - 22 * index)
        color = mix_colors(palette.far_ridge, palette.near_ridge, index / RIDGE_COUNT)
        draw_ridge(image, crest_ys, color, palette.horizon)


def draw_sea(image: Image.Image, palette: Palette, sun_x: float, random: Generator) -> None:
    water = ImageOps.colorize(Image.linear_gradient("L"), palette.sky, palette.zenith)
    image.paste(water.resize((WIDTH, 380)), (0, HORIZON_Y - 100))
    canvas = ImageDraw.Draw(image, "RGBA")
    for depth in range(4, 340, 7):
        x, y = sun_x + random.normal(0, 10 + depth / 5), HORIZON_Y - 100 + depth
        half_length = random.uniform(20, 60 + depth / 3)
        color = (*ImageColor.getrgb(palette.sun), 220 - depth // 2)
        canvas.line((x - half_length, y, x + half_length, y), color, width=3)


def draw_pine(canvas: ImageDraw.ImageDraw, x: float, y: float, height: float, color: Color) -> None:
    canvas.rectangle((x - height / 60, y - height / 2, x + height / 60, y), color)
    for tier in range(7):
        top_y, half_width = y - height * (1 - tier * 0.11), height * (0.06 + tier * 0.026)
        base_y = top_y + height * 0.24
        canvas.polygon([(x, top_y), (x - half_width, base_y), (x + half_width, base_y)], color)


def draw_motorcyclist(canvas: ImageDraw.ImageDraw, x: float, y: float, height: float) -> None:
    """Draw a rider from behind, as rounded boxes of (half width, top, bottom, colour)."""
    for half_width, top, bottom, color in [
        (0.06, 0.34, 0.0, "#0b0f19"),
        (0.30, 0.66, 0.63, "#0b0f19"),
        (0.27, 0.44, 0.22, "#1e2433"),
        (0.17, 0.82, 0.40, "#111522"),
        (0.09, 1.0, 0.81, "#f1f5f9"),
        (0.07, 0.40, 0.35, "#ff4d4d"),
    ]:
        box = (x - half_width * height, y - top * height, x + half_width * height)
        canvas.rounded_rectangle((*box, y - bottom * height), height * 0.08, color)


def draw_road(image: Image.Image, palette: Palette, random: Generator) -> None:
    bend_phase = random.uniform(0, math.tau)

    def project_point(nearness: float, lateral_offset: float) -> tuple[float, float]:
        """`nearness` is 0 at the crest and 1 at the bottom; the road's edges are at -1 and 1."""
        center_x = WIDTH / 2 + math.sin(bend_phase + 6 * nearness) * (90 + 240 * nearness)
        y = ROAD_START_Y + (HEIGHT - ROAD_START_Y) * nearness**2
        return center_x + lateral_offset * (14 + 480 * nearness**2), y

    def draw_strip(start: float, end: float, left: float, right: float, color: Color) -> None:
        steps = np.linspace(start, end, 60).tolist()
        left_edge = [project_point(step, left) for step in steps]
        canvas.polygon(left_edge + [project_point(step, right) for step in reversed(steps)], color)

    crest_x, _ = project_point(0, 0)
    hill_heights = (generate_fractal_noise(random, 5) + 1.6) * abs(np.arange(WIDTH) - crest_x) / 22
    ground_color = ImageColor.getrgb(palette.near_ridge)
    draw_ridge(image, ROAD_START_Y - hill_heights, ground_color, palette.trees)

    canvas = ImageDraw.Draw(image)
    paint_color = mix_colors(palette.road, palette.sun, 0.75)
    draw_strip(0, 1, -1, 1, ImageColor.getrgb(palette.road))
    draw_strip(0, 1, -0.93, -0.9, paint_color)
    draw_strip(0, 1, 0.9, 0.93, paint_color)
    for dash_start in np.arange(0.1, 1, 0.09).tolist():
        draw_strip(dash_start, dash_start + 0.05, -0.018, 0.018, paint_color)
    for nearness in sorted(random.uniform(0.05, 0.95, 44).tolist()):
        x, y = project_point(nearness, random.choice([-1, 1]) * random.uniform(1.5, 4) / nearness)
        color = mix_colors(palette.near_ridge, palette.trees, 0.5 + nearness / 2)
        draw_pine(canvas, x, y, (50 + 760 * nearness**2) * random.uniform(0.7, 1.2), color)
    for nearness in [0.36, 0.52, 0.72][random.integers(3) :]:
        draw_motorcyclist(canvas, *project_point(nearness, 0.45), 16 + 330 * nearness**2)


def draw_landscape(landscape: Landscape) -> bytes:
    palette, random = PALETTES[landscape.palette_name], np.random.default_rng(landscape.seed)
    sun_x, sun_y = random.uniform(600, 1400), random.uniform(330, 500)
    image = draw_sky(palette, sun_x, sun_y, random)
    if landscape.has_sea:
        draw_sea(image, palette, sun_x, random)
    else:
        draw_mountains(image, palette, random)
    draw_road(image, palette, random)
    output = BytesIO()
    image.reduce(2).save(output, "JPEG", quality=92)
    return output.getvalue()
