"""Placement of stickers in a scene."""

import math
import random
from random import choice, gauss, randint, uniform

import cv2
import numpy as np

from .geometry import compute_box_depth, compute_convex_hull, rotate_grid
from .images import SCENE_SHAPE, SCENE_SIZE_PX, FloatImage, Mask
from .sampling import sample_boolean, sample_hsv, sample_log_uniform, sample_point, sample_white
from .scene import Scene
from .surfaces import create_plain_surface


def draw_close_up(scene: Scene, sticker: FloatImage, frame_share: float) -> None:
    """Draw one sticker that spans frame_share of the frame on both axes, as in a cropped photo."""
    size = np.array(sticker.shape[1::-1])
    scene.axis_scale = np.minimum(size.max() / size, 2) * np.random.uniform(0.92, 1, 2)
    extent = SCENE_SIZE_PX * frame_share
    if sticker[..., 3].mean() > 0.82:  # A rectangle would hide the whole surface.
        extent *= 0.88
    transform = scene.compute_transform(sticker, extent, sample_point(0.03), gauss(0, 4))
    scene.draw_sticker(sticker, transform, sample_log_uniform(0.3, 5))


def draw_crop(scene: Scene, sticker: FloatImage, neighbors: list[FloatImage]) -> None:
    """Frame sticker as the second pass does: its box plus 20% of the long edge on each side."""
    angle_degrees = gauss(0, 15) if sample_boolean(0.7) else uniform(0, 360)
    rotation = cv2.getRotationMatrix2D((0, 0), angle_degrees, 1)[:, :2]
    outline = compute_convex_hull((sticker[..., 3] > 0.5).astype(np.uint8))[:, 0]
    points = outline @ rotation.T
    minimum, maximum = points.min(0), points.max(0)
    size = maximum - minimum
    scale = SCENE_SIZE_PX * np.random.uniform(0.85, 1.02, 2) / (size + 0.4 * size.max())
    translation = sample_point(0.03) - scale * (minimum + maximum) / 2
    transform = np.c_[rotation * scale[:, None], translation]
    elevation = sample_log_uniform(0.3, 4)
    for neighbor in neighbors:
        direction = uniform(0, 2 * math.pi)
        offset = np.array([math.cos(direction), math.sin(direction)])
        offset *= SCENE_SIZE_PX * uniform(0.68, 0.8) / np.abs(offset).max()
        shifted = transform + np.c_[np.zeros((2, 2)), offset]
        scene.draw_sticker(neighbor, shifted, elevation)
    scene.draw_sticker(sticker, transform, elevation)


def draw_stickers(scene: Scene, stickers: list[FloatImage]) -> None:
    """Scatter stickers over the placement area, skipping any that finds no free position."""
    count = len(stickers)
    allow_overlap, allow_cropping = sample_boolean(0.25), sample_boolean(0.15)
    base_extent = uniform(0.6, 1.25) * 2 * scene.placement_radius / math.sqrt(count)
    if count == 1:
        base_extent = choice([uniform(45, 170), uniform(150, 330), uniform(220, 400)])
        base_extent *= scene.placement_radius / (SCENE_SIZE_PX * 0.46)
    elif allow_overlap and sample_boolean(0.5):  # A dense collage.
        base_extent *= 1.5
        allow_cropping = True
    elif sample_boolean(0.25):
        base_extent = max(40, base_extent * 0.5)
    gap_kernel = np.ones((choice([3, 5, 9]),) * 2, np.uint8)
    elevation = sample_log_uniform(0.2, 4)
    for sticker in stickers:
        extent = base_extent * (uniform(0.7, 1.3) if count > 1 else 1)
        occupied: Mask = cv2.dilate((scene.mask > 0.3).astype(np.uint8), gap_kernel)
        alpha = sticker[..., 3].astype(np.uint8)
        for attempt in range(14):
            extent *= 0.96 if attempt else 1
            margin = extent * scene.axis_scale * (0.15 if allow_cropping else 0.42)
            spread = (scene.placement_radius - margin).clip(8)
            center = scene.placement_center + np.random.uniform(-spread, spread)
            angle_degrees = gauss(0, 12) if sample_boolean(0.65) else uniform(0, 360)
            transform = scene.compute_transform(sticker, extent, center, angle_degrees)
            coverage = cv2.warpAffine(alpha, transform, SCENE_SHAPE, flags=cv2.INTER_NEAREST)
            overlap = cv2.countNonZero(coverage & occupied)
            if overlap <= allow_overlap * 0.35 * cv2.countNonZero(coverage):
                break
        else:
            continue
        if count <= 3 and sample_boolean(0.1):  # A stack of identical stickers.
            step, angle_step = np.random.normal(0, extent * 0.03, 2), gauss(0, 5)
            for index in range(randint(1, 5), 0, -1):
                pose = (center + step * index, angle_degrees + angle_step * index)
                scene.draw_sticker(sticker, scene.compute_transform(sticker, extent, *pose), 1)
        scene.draw_sticker(sticker, transform, elevation * uniform(0.6, 1.4))


def draw_sticker_sheet(scene: Scene, stickers: list[FloatImage]) -> None:
    """A pale backing sheet with a grid of stickers. Only the stickers are foreground."""
    center, angle = sample_point(0.06), gauss(0, 0.12)
    column_count, row_count = randint(2, 4), randint(3, 5)
    width, height = uniform(200, 340), uniform(270, 370)
    u, v = rotate_grid(center, angle)
    color = choice([sample_white(), sample_hsv((0, 1), (0.03, 0.3), (0.8, 0.98))])
    depth = compute_box_depth(u, v, width, height, uniform(1, 14))
    scene.draw_distractor(create_plain_surface(scene.assets, color), depth, uniform(0.5, 3))
    cell_size = np.array([width / column_count, height / row_count]) * 0.92
    scene.axis_scale = (cell_size / cell_size.max()).clip(0.6)
    rotation = cv2.getRotationMatrix2D((0, 0), -math.degrees(angle), 1)[:, :2]
    for column, row in np.ndindex(column_count, row_count):
        cell = np.array([column - (column_count - 1) / 2, row - (row_count - 1) / 2])
        position = center + rotation @ ((cell + np.random.uniform(-0.08, 0.08, 2)) * cell_size)
        extent = (cell_size / scene.axis_scale).min() * uniform(0.65, 0.95)
        sticker = choice(stickers)
        transform = scene.compute_transform(sticker, extent, position, gauss(0, 10))
        scene.draw_sticker(sticker, transform, 0.2)


def draw_single_sticker(
    scene: Scene, sticker: FloatImage, recent_stickers: list[FloatImage]
) -> None:
    match random.choices(["crop", "close_up", "photo"], [45, 15, 40])[0]:
        case "crop":
            draw_crop(scene, sticker, random.choices(recent_stickers, k=choice([0] * 6 + [1, 2])))
        case "close_up":
            draw_close_up(scene, sticker, uniform(0.62, 1.03))
        case _:
            draw_stickers(scene, [sticker])


def draw_random_layout(scene: Scene, recent_stickers: list[FloatImage]) -> None:
    counts = [0, 1, randint(2, 4), randint(5, 9), randint(10, 20)]
    (count,) = random.choices(counts, [5, 62, 18, 10, 5])
    stickers = [recent_stickers[-1], *random.choices(recent_stickers, k=count)][:count]
    if sample_boolean(0.12):
        stickers = stickers[:1] * count
    if count == 1:
        draw_single_sticker(scene, stickers[0], recent_stickers)
    elif stickers:
        draw_stickers(scene, stickers)
