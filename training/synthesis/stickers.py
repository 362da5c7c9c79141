"""Procedural stickers, as float32 RGBA images with premultiplied alpha."""

import random
from collections.abc import Callable
from random import choice, randint, uniform

import cv2
import numpy as np

from .artwork import (
    STICKER_SHAPE,
    STICKER_SIZE_PX,
    add_circular_text,
    composite_artwork,
    create_artwork,
    create_dense_pattern,
    create_icon_layer,
    draw_layer,
)
from .assets import Assets
from .geometry import (
    close_mask,
    compute_convex_hull,
    compute_distance,
    compute_solidity,
    fill_holes,
)
from .images import FloatImage, Mask, blend_images, blur_image, create_solid_image, scale_brightness
from .sampling import sample_boolean, sample_border_color, sample_ink_color, sample_log_uniform
from .shapes import create_branched_mask, create_shape_mask
from .textures import create_noise, crop_texture

ARTWORK_EXTENT_PX = 270
MIN_AREA_PX = 5000


def create_die_cut_sticker(
    assets: Assets, border_color: FloatImage | None = None
) -> tuple[FloatImage, Mask]:
    artwork = create_artwork(assets, ARTWORK_EXTENT_PX, ARTWORK_EXTENT_PX)
    margin = sample_log_uniform(5, 26)
    mask = (compute_distance(artwork[..., 3] < 0.5) < margin).astype(np.uint8)
    mask = close_mask(mask, randint(2, 24))
    if cv2.connectedComponents(mask)[0] > 2:
        mask = close_mask(mask, 50)
    if cv2.connectedComponents(mask)[0] > 2 or (mask.any() and sample_boolean(0.02)):
        cv2.fillConvexPoly(mask, compute_convex_hull(mask), 1)
    if sample_boolean(0.95):
        mask = fill_holes(mask)
    if border_color is None:
        border_color = sample_border_color()
    color = create_solid_image(border_color, STICKER_SHAPE)
    if sample_boolean(0.25):  # Inner outline or backing colour.
        inner_mask = compute_distance(mask) - margin * uniform(0.3, 0.9)
        color = blend_images(color, sample_ink_color(), inner_mask)
    return composite_artwork(color, artwork), (
        blur_image(mask.astype(np.float32), 1.5) > 0.5
    ).astype(np.uint8)


def create_borderless_sticker(assets: Assets) -> tuple[FloatImage, Mask]:
    artwork = np.zeros((STICKER_SIZE_PX, STICKER_SIZE_PX, 4), np.float32)
    draw_layer(artwork, create_icon_layer(assets), (320, 320))
    mask = (artwork[..., 3] > 0.5).astype(np.uint8)
    component_count, labels, statistics, _ = cv2.connectedComponentsWithStats(mask)
    if component_count > 2 and sample_boolean(0.8):
        mask = (labels == 1 + statistics[1:, cv2.CC_STAT_AREA].argmax()).astype(np.uint8)
    return artwork[..., :3] / artwork[..., 3:].clip(0.01), mask


def create_thin_sticker(assets: Assets) -> tuple[FloatImage, Mask]:
    """A borderless sticker with thin parts and holes through which the surface shows."""
    ink = create_solid_image(sample_ink_color(), STICKER_SHAPE)
    if sample_boolean(0.25):
        return ink, create_branched_mask()
    candidates = [create_borderless_sticker(assets) for _ in range(3)]
    color, mask = min(candidates, key=lambda candidate: compute_solidity(candidate[1]))
    return (ink if sample_boolean(0.25) else color), mask


def create_geometric_fill(assets: Assets) -> FloatImage:
    color = create_solid_image(sample_ink_color(), STICKER_SHAPE)
    fills = ["flat", "gradient", "regions", "texture", "pattern"]
    match random.choices(fills, [42, 10, 14, 12, 22])[0]:
        case "pattern":
            color = create_dense_pattern(assets)
        case "gradient":
            alpha = 0.5 + 0.4 * create_noise(2, 2, STICKER_SIZE_PX)
            color = blend_images(color, sample_ink_color(), alpha)
        case "regions":
            for _ in range(randint(1, 3)):
                noise = create_noise(randint(1, 5), randint(2, 6), STICKER_SIZE_PX)
                color = blend_images(color, sample_ink_color(), noise * 60)
        case "texture":
            textures = choice([assets.photos, assets.photos, assets.textures])
            color = crop_texture(textures, STICKER_SIZE_PX)
    return color


def create_geometric_sticker(
    assets: Assets, border_color: FloatImage | None = None
) -> tuple[FloatImage, Mask]:
    shapes = ["circle", "oval", "hexagon", "rectangle", "polygon", "scalloped", "blob"]
    (shape,) = random.choices(shapes, [22, 7, 22, 33, 5, 6, 5])
    width = height = 330.0
    if shape in ("oval", "rectangle") and sample_boolean(0.8):
        width, height = random.sample([330.0, 330 * uniform(0.25, 0.9)], 2)
    mask = create_shape_mask(width, height, shape)
    depth = compute_distance(mask)
    if border_color is not None and sample_boolean(0.45):  # Artwork on unprinted paper.
        color = create_solid_image(border_color, STICKER_SHAPE)
    else:
        color = create_geometric_fill(assets)
    artwork_scale = uniform(0.6, 0.95) if shape == "rectangle" else uniform(0.45, 0.8)
    color = composite_artwork(
        color, create_artwork(assets, width * artwork_scale, height * artwork_scale)
    )
    border_depths = sorted(sample_log_uniform(3, 26) for _ in range(choice([0, 1, 1, 2])))
    for border_depth in reversed(border_depths):
        ring_color = choice([sample_border_color, sample_ink_color])()
        color = blend_images(color, ring_color, border_depth - depth)
    if border_color is not None:
        color = blend_images(color, border_color, sample_log_uniform(3.5, 16) - depth)
    if shape in ("circle", "scalloped") and sample_boolean(0.5):
        color = add_circular_text(assets, color, uniform(128, 158))
    if shape == "circle" and sample_boolean(0.04):
        mask = mask * (depth < uniform(60, 130))
    return color, mask


def render_sticker(create_design: Callable[[], tuple[FloatImage, Mask]]) -> FloatImage:
    """Return a design in the gamut of ink, cropped to its bounding box plus a 3 px margin."""
    color, mask = create_design()
    while mask.sum() < MIN_AREA_PX:
        color, mask = create_design()
    left, top, width, height = cv2.boundingRect(mask)
    grey = cv2.cvtColor(cv2.cvtColor(color, cv2.COLOR_RGB2GRAY), cv2.COLOR_GRAY2RGB)
    saturation = 0 if sample_boolean(0.05) else uniform(0.65, 1)
    black_level = uniform(0.02, 0.16)
    color = cv2.addWeighted(color, saturation, grey, 1 - saturation, 0)
    color = black_level + color * (uniform(0.92, 1) - black_level)
    sticker = scale_brightness(color, mask)
    sticker = cv2.merge([sticker, mask.astype(np.float32)])[top : top + height, left : left + width]
    return cv2.copyMakeBorder(sticker, 3, 3, 3, 3, cv2.BORDER_CONSTANT)


def create_sticker(assets: Assets) -> FloatImage:
    factories: list[Callable[[Assets], tuple[FloatImage, Mask]]] = [
        create_die_cut_sticker,
        create_borderless_sticker,
        create_thin_sticker,
        create_geometric_sticker,
    ]
    return render_sticker(lambda: random.choices(factories, [34, 11, 19, 36])[0](assets))


def create_bordered_sticker(
    assets: Assets, border_color: FloatImage, geometric_share: float
) -> FloatImage:
    is_geometric = sample_boolean(geometric_share)
    create_design = create_geometric_sticker if is_geometric else create_die_cut_sticker
    return render_sticker(lambda: create_design(assets, border_color))


def compute_border_color(sticker: FloatImage) -> FloatImage:
    subsampled = np.ascontiguousarray(sticker[::2, ::2])
    opaque = (subsampled[..., 3] > 0.5).astype(np.uint8)
    border = opaque - cv2.erode(opaque, np.ones((3, 3)))
    return np.array(cv2.mean(subsampled, border)[:3], np.float32)
