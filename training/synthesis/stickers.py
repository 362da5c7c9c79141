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
    create_banner_layer,
    create_dense_pattern,
    create_empty_artwork,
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
from .images import (
    FloatImage,
    Mask,
    blend_images,
    blur_image,
    create_solid_image,
    scale_brightness,
    translate_image,
)
from .sampling import (
    sample_black,
    sample_boolean,
    sample_border_color,
    sample_ink_color,
    sample_log_uniform,
    sample_white,
)
from .scene import MEAN_STICKER_GAIN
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
    artwork = create_empty_artwork()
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


def add_border(
    color: FloatImage, depth: FloatImage, border_color: FloatImage, width_px: float
) -> FloatImage:
    """Return color with a border of mean width_px, thinner on one side as after an offset cut."""
    print_depth = translate_image(depth, np.random.uniform(-0.7, 0.7, 2) * width_px)
    return blend_images(color, border_color, width_px - print_depth)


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
        color = add_border(color, depth, border_color, sample_log_uniform(3, 16))
    if shape in ("circle", "scalloped") and sample_boolean(0.5):
        color = add_circular_text(assets, color, uniform(128, 158))
    if shape == "circle" and sample_boolean(0.04):
        mask = mask * (depth < uniform(60, 130))
    return color, mask


def create_label_sticker(assets: Assets) -> tuple[FloatImage, Mask]:
    """A rectangle filled with lettering, such as a brand name or a bumper sticker."""
    width, height = 330.0, 330 * uniform(0.22, 0.7)
    mask = create_shape_mask(width, height, "rectangle")
    margin = height * uniform(0.12, 0.4)
    size = (width - margin, height - margin)
    artwork = create_empty_artwork()
    draw_layer(artwork, create_banner_layer(assets, *size), size)
    color = composite_artwork(create_solid_image(sample_ink_color(), STICKER_SHAPE), artwork)
    border_depth = choice([0, margin * uniform(0.1, 0.4)])
    return blend_images(color, sample_ink_color(), border_depth - compute_distance(mask)), mask


def crop_sticker(sticker: FloatImage) -> FloatImage:
    """Crop sticker to the bounding box of its alpha plus a 3 px margin."""
    left, top, width, height = cv2.boundingRect((sticker[..., 3] > 0.1).astype(np.uint8))
    cropped = sticker[top : top + height, left : left + width]
    return cv2.copyMakeBorder(cropped, 3, 3, 3, 3, cv2.BORDER_CONSTANT | cv2.BORDER_ISOLATED)


def limit_gamut(color: FloatImage) -> FloatImage:
    """Reduce the saturation and the contrast to those of ink, which is sometimes faded."""
    grey = cv2.cvtColor(cv2.cvtColor(color, cv2.COLOR_RGB2GRAY), cv2.COLOR_GRAY2RGB)
    saturation = 0 if sample_boolean(0.05) else uniform(0.7, 1)
    black_level = uniform(0.3, 0.6) if sample_boolean(0.04) else uniform(0.01, 0.16)
    color = cv2.addWeighted(color, saturation, grey, 1 - saturation, 0)
    return black_level + color * (uniform(0.92, 1) - black_level)


def render_sticker(
    create_design: Callable[[], tuple[FloatImage, Mask]], is_full_gamut: bool = False
) -> FloatImage:
    color, mask = create_design()
    while mask.sum() < MIN_AREA_PX:
        color, mask = create_design()
    color = scale_brightness(color if is_full_gamut else limit_gamut(color), mask)
    return crop_sticker(cv2.merge([color, mask.astype(np.float32)]))


def create_sticker(assets: Assets) -> FloatImage:
    factories: list[Callable[[Assets], tuple[FloatImage, Mask]]] = [
        create_die_cut_sticker,
        create_borderless_sticker,
        create_thin_sticker,
        create_geometric_sticker,
        create_label_sticker,
    ]
    return render_sticker(lambda: random.choices(factories, [33, 11, 16, 33, 7])[0](assets))


def create_bordered_sticker(
    assets: Assets, border_color: FloatImage, geometric_share: float
) -> FloatImage:
    is_geometric = sample_boolean(geometric_share)
    create_design = create_geometric_sticker if is_geometric else create_die_cut_sticker
    return render_sticker(lambda: create_design(assets, border_color))


def create_dark_sticker(assets: Assets) -> FloatImage:
    """Artwork on black, with or without a thin white border."""

    def create_design() -> tuple[FloatImage, Mask]:
        shape = choice(["circle", "circle", "hexagon", "rectangle", "blob"])
        mask = create_shape_mask(330, 330, shape)
        artwork = create_artwork(assets, uniform(150, 270), uniform(150, 270))
        color = composite_artwork(create_solid_image(sample_black(), STICKER_SHAPE), artwork)
        if sample_boolean(0.7):
            width_px = sample_log_uniform(2.5, 10)
            color = add_border(color, compute_distance(mask), sample_white(), width_px)
        return color, mask

    return render_sticker(create_design)


def create_kiss_cut_sticker(assets: Assets, paper_color: FloatImage) -> FloatImage:
    """A sticker whose border is the paper of its sheet, so that only a faint cut line marks it."""

    def create_design() -> tuple[FloatImage, Mask]:
        artwork = create_empty_artwork()
        draw_layer(artwork, create_icon_layer(assets), (ARTWORK_EXTENT_PX,) * 2)
        mask = (compute_distance(artwork[..., 3] < 0.5) < uniform(9, 20)).astype(np.uint8)
        mask = fill_holes(close_mask(mask, randint(8, 30)))
        paper = create_solid_image(paper_color / MEAN_STICKER_GAIN, STICKER_SHAPE)
        gain = 1 - (compute_distance(mask) < 3) * uniform(0.03, 0.2)
        return scale_brightness(composite_artwork(paper, artwork), gain), mask

    return render_sticker(create_design, is_full_gamut=True)


def compute_border_color(sticker: FloatImage) -> FloatImage:
    subsampled = np.ascontiguousarray(sticker[::2, ::2])
    opaque = (subsampled[..., 3] > 0.5).astype(np.uint8)
    border = opaque - cv2.erode(opaque, np.ones((3, 3)))
    return np.array(cv2.mean(subsampled, border)[:3], np.float32)
