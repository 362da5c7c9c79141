"""Procedural stickers, as float32 RGBA images with premultiplied alpha."""

import random
from random import choice, randint, uniform

import cv2
import numpy as np

from .artwork import (
    STICKER_SHAPE,
    STICKER_SIZE,
    composite_artwork,
    create_artwork,
    create_dense_pattern,
    create_icon_layer,
    draw_circular_text,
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
from .images import FloatImage, Mask, blend_images, blur_image, fill_image, scale_brightness
from .sampling import sample_boolean, sample_border_color, sample_ink_color, sample_log_uniform
from .shapes import create_branched_mask, create_shape_mask
from .textures import create_noise, crop_texture

ARTWORK_EXTENT = 270


def create_die_cut_sticker(
    assets: Assets, border_color: FloatImage | None = None
) -> tuple[FloatImage, Mask]:
    artwork = create_artwork(assets, ARTWORK_EXTENT, ARTWORK_EXTENT)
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
    color = fill_image(border_color, STICKER_SHAPE)
    if sample_boolean(0.25):  # Inner outline or backing colour.
        inner_mask = compute_distance(mask) - margin * uniform(0.3, 0.9)
        color = blend_images(color, sample_ink_color(), inner_mask)
    return composite_artwork(color, artwork), (
        blur_image(mask.astype(np.float32), 1.5) > 0.5
    ).astype(np.uint8)


def create_borderless_sticker(assets: Assets) -> tuple[FloatImage, Mask]:
    artwork = np.zeros((STICKER_SIZE, STICKER_SIZE, 4), np.float32)
    draw_layer(artwork, create_icon_layer(assets), (320, 320))
    mask = (artwork[..., 3] > 0.5).astype(np.uint8)
    component_count, labels, statistics, _ = cv2.connectedComponentsWithStats(mask)
    if component_count > 2 and sample_boolean(0.8):
        mask = (labels == 1 + statistics[1:, cv2.CC_STAT_AREA].argmax()).astype(np.uint8)
    return artwork[..., :3] / artwork[..., 3:].clip(0.01), mask


def create_thin_sticker(assets: Assets) -> tuple[FloatImage, Mask]:
    """A borderless sticker with thin parts and holes through which the surface shows."""
    ink = fill_image(sample_ink_color(), STICKER_SHAPE)
    if sample_boolean(0.25):
        return ink, create_branched_mask()
    candidates = [create_borderless_sticker(assets) for _ in range(3)]
    color, mask = min(candidates, key=lambda candidate: compute_solidity(candidate[1]))
    return (ink if sample_boolean(0.25) else color), mask


def create_geometric_sticker(assets: Assets) -> tuple[FloatImage, Mask]:
    shapes = ["circle", "oval", "hexagon", "rectangle", "polygon", "scalloped", "blob"]
    (shape,) = random.choices(shapes, [22, 7, 22, 33, 5, 6, 5])
    width = height = 330.0
    if shape in ("oval", "rectangle") and sample_boolean(0.8):
        width, height = random.sample([330.0, 330 * uniform(0.25, 0.9)], 2)
    mask = create_shape_mask(width, height, shape)
    depth = compute_distance(mask)
    color = fill_image(sample_ink_color(), STICKER_SHAPE)
    fills = ["flat", "gradient", "regions", "texture", "pattern"]
    match random.choices(fills, [42, 10, 14, 12, 22])[0]:
        case "pattern":
            color = create_dense_pattern(assets)
        case "gradient":
            alpha = 0.5 + 0.4 * create_noise(2, 2, STICKER_SIZE)
            color = blend_images(color, sample_ink_color(), alpha)
        case "regions":
            for _ in range(randint(1, 3)):
                noise = create_noise(randint(1, 5), randint(2, 6), STICKER_SIZE)
                color = blend_images(color, sample_ink_color(), noise * 60)
        case "texture":
            color = crop_texture(
                choice([assets.photos, assets.photos, assets.textures]), STICKER_SIZE
            )
    artwork_scale = uniform(0.6, 0.95) if shape == "rectangle" else uniform(0.45, 0.8)
    color = composite_artwork(
        color, create_artwork(assets, width * artwork_scale, height * artwork_scale)
    )
    border_depths = sorted(sample_log_uniform(3, 26) for _ in range(choice([0, 1, 1, 2])))
    for border_depth in reversed(border_depths):
        border_color = choice([sample_border_color, sample_ink_color])()
        color = blend_images(color, border_color, border_depth - depth)
    if shape in ("circle", "scalloped") and sample_boolean(0.5):
        color = draw_circular_text(assets, color, uniform(128, 158))
    if shape == "circle" and sample_boolean(0.04):
        mask = mask * (depth < uniform(60, 130))
    return color, mask


def create_sticker(assets: Assets, border_color: FloatImage | None = None) -> FloatImage:
    """Return a sticker cropped to its bounding box plus a 3 px transparent margin.

    If border_color is given, the sticker is die-cut with a border of that colour.
    """
    factories = [
        create_die_cut_sticker,
        create_borderless_sticker,
        create_thin_sticker,
        create_geometric_sticker,
    ]
    mask = np.zeros((1, 1), np.uint8)
    while mask.sum() < 5000:
        if border_color is None:
            color, mask = random.choices(factories, [32, 11, 21, 36])[0](assets)
        else:
            color, mask = create_die_cut_sticker(assets, border_color)
    left, top, width, height = cv2.boundingRect(mask)
    grey = cv2.cvtColor(cv2.cvtColor(color, cv2.COLOR_RGB2GRAY), cv2.COLOR_GRAY2RGB)
    saturation = 0 if sample_boolean(0.05) else uniform(0.65, 1)
    black_level = uniform(0.02, 0.16)
    color = cv2.addWeighted(color, saturation, grey, 1 - saturation, 0)
    color = black_level + color * (uniform(0.92, 1) - black_level)
    sticker = scale_brightness(color, mask)
    sticker = cv2.merge([sticker, mask.astype(np.float32)])[top : top + height, left : left + width]
    return cv2.copyMakeBorder(sticker, 3, 3, 3, 3, cv2.BORDER_CONSTANT)
