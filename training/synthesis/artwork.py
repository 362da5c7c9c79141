"""What is printed on a sticker: icons, text and patterns."""

import io
import random
import string
from random import choice, randint, uniform

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from .assets import Assets, decode_image
from .images import FloatImage, Mask, blend_images, create_solid_image, scale_brightness
from .sampling import sample_boolean, sample_ink_color, sample_pastel
from .surfaces import (
    create_pattern_surface,
    create_stone_surface,
)
from .textures import warp_randomly

STICKER_SIZE_PX = 352
STICKER_SHAPE = (STICKER_SIZE_PX, STICKER_SIZE_PX)
CENTER_PX = STICKER_SIZE_PX / 2


def sample_word() -> str:
    letters = random.choices(string.ascii_lowercase + "aeiouaeiou0123", k=randint(2, 9))
    return choice([str.upper, str.upper, str.lower, str.title])("".join(letters))


def render_text(assets: Assets, line_count: int) -> Mask:
    """Return the cropped coverage (0-255) of line_count random lines."""
    font = ImageFont.truetype(io.BytesIO(choice(assets.encoded_fonts)), 56)
    word_count = choice([1, 1, 2])
    lines = [" ".join(sample_word() for _ in range(word_count)) for _ in range(line_count)]
    image = Image.new("L", (900, 110 * line_count))
    ImageDraw.Draw(image).multiline_text(
        (10, 5), "\n".join(lines), 255, font, spacing=randint(-6, 8), align="center"
    )
    return np.asarray(image.crop(image.getbbox()))


def create_text_layer(assets: Assets, line_count: int) -> np.ndarray:
    """Return lettering, sometimes with an outline in a second colour."""
    outline_px = choice([0, 0, 0, randint(2, 6)])
    coverage = np.pad(render_text(assets, line_count), outline_px)
    color = create_solid_image(sample_ink_color(), coverage.shape)
    if outline_px:
        color = blend_images(color, sample_ink_color(), 1 - coverage / 255)
        kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * outline_px + 1,) * 2)
        coverage = cv2.dilate(coverage, kernel)
    return cv2.merge([cv2.convertScaleAbs(color, alpha=255), coverage])


def create_banner_layer(assets: Assets, width: float, height: float) -> np.ndarray:
    """Return large lettering that is stretched to fill a width x height box."""
    text = create_text_layer(assets, choice([1, 1, 2, 3]))
    if height > width:
        text = cv2.rotate(text, cv2.ROTATE_90_CLOCKWISE)
    return cv2.resize(text, (int(width), int(height)))


def replace_with_pastel(icon: np.ndarray) -> None:
    """Make one of the colours of the RGBA icon pale, in place."""
    colors = icon[..., :3]
    replaced_color = choice(colors[icon[..., 3] == icon[..., 3].max()]).astype(np.int16)
    colors[np.abs(colors - replaced_color).max(2) < 45] = sample_pastel() * 255


def create_icon_layer(assets: Assets) -> np.ndarray:
    icon = decode_image(choice(assets.encoded_icons))
    if icon[..., :3][icon[..., 3] > 200].max(initial=0) < 40:
        icon[..., :3] = sample_ink_color() * 255
    elif sample_boolean(0.12):  # Line art: keep the edges only.
        edges = cv2.Canny(np.where(icon[..., 3:] > 127, icon, 0).astype(np.uint8), 60, 160)
        icon[..., :3] = sample_ink_color() * 255
        icon[..., 3] = cv2.dilate(edges, np.ones((randint(2, 5),) * 2))
    elif sample_boolean(0.4):
        icon[..., :3] = icon[..., np.random.permutation(3)]
    if sample_boolean(0.15):
        replace_with_pastel(icon)
    return icon


def create_empty_artwork() -> FloatImage:
    return np.zeros((*STICKER_SHAPE, 4), np.float32)


def draw_layer(
    canvas: FloatImage,
    layer: np.ndarray,
    size: tuple[float, float],
    offset: tuple[float, float] = (0, 0),
) -> None:
    """Composite a uint8 RGBA layer, fitted into size, over the premultiplied canvas in place."""
    scale = min(size[0] / layer.shape[1], size[1] / layer.shape[0])
    width, height = (max(2, int(length * scale)) for length in layer.shape[1::-1])
    premultiplied = cv2.cvtColor(layer, cv2.COLOR_RGBA2mRGBA)
    interpolation = cv2.INTER_AREA if scale < 0.7 else cv2.INTER_LINEAR
    resized = cv2.resize(premultiplied, (width, height), interpolation=interpolation)
    resized = resized.astype(np.float32) / 255
    left = int(np.clip(CENTER_PX + offset[0] - width / 2, 0, STICKER_SIZE_PX - width))
    top = int(np.clip(CENTER_PX + offset[1] - height / 2, 0, STICKER_SIZE_PX - height))
    region = canvas[top : top + height, left : left + width]
    region[:] = resized + region * (1 - resized[..., 3:])


def create_artwork(assets: Assets, width: float, height: float) -> FloatImage:
    """Return premultiplied RGBA artwork centred in a width x height box."""
    canvas = create_empty_artwork()
    layouts = ["icon", "text", "banner", "captioned", "horizontal", "collage"]
    match random.choices(layouts, [40, 13, 9, 17, 8, 13])[0]:
        case "icon":
            draw_layer(canvas, create_icon_layer(assets), (width, height))
        case "text":
            draw_layer(canvas, create_text_layer(assets, randint(1, 4)), (width, height))
        case "banner":
            size = (width, min(height, width * uniform(0.3, 1.2)))
            draw_layer(canvas, create_banner_layer(assets, *size), size)
        case "captioned":
            icon_size, text_size = (width, height * 0.7), (width, height * 0.3)
            draw_layer(canvas, create_icon_layer(assets), icon_size, (0, -height * 0.15))
            text = create_text_layer(assets, randint(1, 2))
            draw_layer(canvas, text, text_size, (0, height * uniform(0.2, 0.33)))
        case "horizontal":
            icon_size, text_size = (width * 0.32, height), (width * 0.66, height)
            draw_layer(canvas, create_icon_layer(assets), icon_size, (-width * 0.34, 0))
            text = create_text_layer(assets, randint(1, 2))
            draw_layer(canvas, text, text_size, (width * 0.17, 0))
        case _:
            for _ in range(randint(2, 6)):
                scale = uniform(0.3, 0.7)
                offset = (
                    width * (1 - scale) * uniform(-0.5, 0.5),
                    height * (1 - scale) * uniform(-0.5, 0.5),
                )
                is_text = sample_boolean(0.2)
                layer = create_text_layer(assets, 1) if is_text else create_icon_layer(assets)
                draw_layer(canvas, layer, (width * scale, height * scale), offset)
    return canvas


def composite_artwork(base: FloatImage, artwork: FloatImage) -> FloatImage:
    """Composite artwork over base, inverting the artwork if it would be invisible."""
    alpha, color = artwork[..., 3].copy(), cv2.cvtColor(artwork, cv2.COLOR_RGBA2RGB)
    visible_base = scale_brightness(base, alpha)
    if cv2.norm(color, visible_base, cv2.NORM_L1) < 0.3 * alpha.sum():
        color = alpha[..., None] - color
    return base - visible_base + color


def add_circular_text(assets: Assets, color: FloatImage, radius: float) -> FloatImage:
    text_height = randint(14, 36)
    polar = np.zeros((900, int(CENTER_PX)), np.uint8)
    for start in (0, 450):
        text = cv2.resize(render_text(assets, 1), (randint(220, 430), text_height))
        polar[start : start + text.shape[1], int(radius) - text_height : int(radius)] = text[::-1].T
    flags = cv2.WARP_INVERSE_MAP | cv2.INTER_LINEAR | cv2.WARP_FILL_OUTLIERS
    coverage = cv2.warpPolar(polar, color.shape[:2], (CENTER_PX, CENTER_PX), CENTER_PX, flags)
    return blend_images(color, sample_ink_color(), coverage.astype(np.float32) / 255)


def create_dense_pattern(assets: Assets) -> FloatImage:
    """Return a repeated icon, or a pattern that also occurs on surfaces."""
    color = sample_ink_color()
    if sample_boolean(0.65):
        create_pattern = choice([create_pattern_surface] * 2 + [create_stone_surface])
        return create_pattern(assets, color)[:STICKER_SIZE_PX, :STICKER_SIZE_PX].clip(0, 1)
    artwork = create_empty_artwork()
    draw_layer(artwork, create_icon_layer(assets), (340, 340))
    tile = composite_artwork(create_solid_image(color, STICKER_SHAPE), artwork)
    tile = cv2.resize(tile, (randint(16, 56),) * 2, interpolation=cv2.INTER_AREA)
    return warp_randomly(tile, 1, STICKER_SIZE_PX)
