"""Placement of stickers in a scene."""

import math
import random
from random import choice, gauss, randint, uniform

import cv2
import numpy as np

from .geometry import compute_convex_hull, compute_distance
from .images import SCENE_SHAPE, SCENE_SIZE_PX, FloatImage, Mask
from .sampling import (
    sample_boolean,
    sample_direction,
    sample_log_uniform,
    sample_point,
    sample_rotation_degrees,
)
from .scene import Scene

MIN_PACKED_RADIUS_PX = 9


def compute_occupied_mask(scene: Scene, kernel_size: int) -> Mask:
    """Return the pixels that are covered by a sticker or are close to one."""
    return cv2.dilate((scene.mask > 0.3).astype(np.uint8), np.ones((kernel_size,) * 2, np.uint8))


def compute_overlap_share(sticker: FloatImage, transform: np.ndarray, occupied: Mask) -> float:
    """Return the share of the transformed sticker, within the frame, that lies on occupied."""
    alpha = (sticker[..., 3] > 0.5).astype(np.uint8)
    coverage = cv2.warpAffine(alpha, transform, SCENE_SHAPE, flags=cv2.INTER_NEAREST)
    return cv2.countNonZero(coverage & occupied) / max(1, cv2.countNonZero(coverage))


def draw_close_up(scene: Scene, sticker: FloatImage, frame_share: float, elevation: float) -> None:
    """Draw one sticker that spans frame_share of the frame on both axes, as in a cropped photo."""
    size = np.array(sticker.shape[1::-1])
    scene.axis_scale = np.minimum(size.max() / size, 2) * np.random.uniform(0.92, 1, 2)
    extent = SCENE_SIZE_PX * frame_share
    if sticker[..., 3].mean() > 0.82:  # A rectangle would hide the whole surface.
        extent *= 0.88
    transform = scene.compute_transform(sticker, extent, sample_point(0.03), gauss(0, 4))
    scene.draw_sticker(sticker, transform, elevation)


def draw_crop(scene: Scene, sticker: FloatImage, elevation: float) -> None:
    """Frame sticker for the second pass: 20% padding, which the camera's zoom then reduces."""
    angle_degrees = sample_rotation_degrees(0.7, 15)
    rotation = cv2.getRotationMatrix2D((0, 0), angle_degrees, 1)[:, :2]
    outline = compute_convex_hull((sticker[..., 3] > 0.5).astype(np.uint8))[:, 0]
    points = outline @ rotation.T
    minimum, maximum = points.min(0), points.max(0)
    size = maximum - minimum
    scale = SCENE_SIZE_PX * np.random.uniform(0.85, 1.02, 2) / (size + 0.4 * size.max())
    translation = sample_point(0.03) - scale * (minimum + maximum) / 2
    transform = np.c_[rotation * scale[:, None], translation]
    scene.draw_sticker(sticker, transform, elevation)


def draw_stickers(scene: Scene, stickers: list[FloatImage]) -> None:
    """Scatter stickers over the placement area, skipping any that finds no free position."""
    count = len(stickers)
    allow_overlap, allow_cropping = sample_boolean(0.25), sample_boolean(0.15)
    base_extent = uniform(0.6, 1.25) * 2 * scene.placement_radius / math.sqrt(count)
    if count == 1:
        base_extent = choice([uniform(45, 170), uniform(150, 330), uniform(220, 400)])
        base_extent *= scene.placement_radius / (SCENE_SIZE_PX * 0.46)
    elif sample_boolean(0.25):
        base_extent = max(40, base_extent * 0.5)
    gap_kernel_size = choice([3, 5, 9])
    elevation = sample_log_uniform(0.2, 4)
    for sticker in stickers:
        extent = base_extent * (uniform(0.7, 1.3) if count > 1 else 1)
        occupied = compute_occupied_mask(scene, gap_kernel_size)
        for attempt in range(14):
            extent *= 0.96 if attempt else 1
            margin = extent * scene.axis_scale * (0.15 if allow_cropping else 0.42)
            spread = (scene.placement_radius - margin).clip(8)
            center = scene.placement_center + np.random.uniform(-spread, spread)
            angle_degrees = sample_rotation_degrees(0.65, 12)
            transform = scene.compute_transform(sticker, extent, center, angle_degrees)
            if compute_overlap_share(sticker, transform, occupied) <= allow_overlap * 0.35:
                break
        else:
            continue
        scene.draw_sticker(sticker, transform, elevation * uniform(0.6, 1.4))


def pack_stickers(
    scene: Scene, stickers: list[FloatImage], available_mask: np.ndarray, max_extent: float
) -> None:
    """Fit stickers closely into the free part of available_mask, smaller as the space runs out."""
    gap_px = uniform(1, 6)
    for sticker in stickers:
        clearance = compute_distance(available_mask & (scene.mask < 0.3))
        radius = min(max_extent * uniform(0.35, 0.5) + gap_px, float(clearance.max()))
        if radius < MIN_PACKED_RADIUS_PX:
            return
        row, column = choice(np.argwhere((clearance >= radius) & (clearance < radius + 2)))
        # The corners of a sticker that fills its box reach beyond the inscribed circle.
        extent = 2 * (radius - gap_px / 2) * min(1.1, 1.45 - 0.7 * float(sticker[..., 3].mean()))
        transform = scene.compute_transform(sticker, extent, np.array([column, row]), gauss(0, 15))
        scene.draw_sticker(sticker, transform, 0.2)


def draw_neighbors(scene: Scene, neighbors: list[FloatImage], elevation: float) -> None:
    """Draw neighbors close around the centred sticker of a crop, mostly cut by the frame."""
    for neighbor in neighbors:
        occupied = compute_occupied_mask(scene, 9)
        extent, direction = uniform(90, 280), sample_direction()
        angle_degrees = gauss(0, 20)
        for distance in range(randint(150, 220), 380, 20):
            center = sample_point(0) + direction * distance
            transform = scene.compute_transform(neighbor, extent, center, angle_degrees)
            if compute_overlap_share(neighbor, transform, occupied) == 0:
                scene.draw_sticker(neighbor, transform, elevation)
                break


def draw_collage(scene: Scene, stickers: list[FloatImage]) -> None:
    """Stick stickers over each other at any angle, until they cover much of the surface."""
    spread, base_extent = uniform(0.25, 0.45), uniform(90, 170)
    for sticker in stickers:
        extent, center = base_extent * uniform(0.6, 1.4), sample_point(spread)
        angle_degrees = sample_rotation_degrees(0.5, 25)
        transform = scene.compute_transform(sticker, extent, center, angle_degrees)
        scene.draw_sticker(sticker, transform, uniform(0.2, 0.6))


def draw_single_sticker(
    scene: Scene, sticker: FloatImage, recent_stickers: list[FloatImage]
) -> None:
    match random.choices(["crop", "close_up", "photo"], [45, 15, 40])[0]:
        case "crop":
            elevation, neighbor_count = sample_log_uniform(0.3, 4), choice([0] * 6 + [1, 2, 5])
            draw_crop(scene, sticker, elevation)
            draw_neighbors(scene, random.choices(recent_stickers, k=neighbor_count), elevation)
        case "close_up":
            draw_close_up(scene, sticker, uniform(0.62, 1.03), sample_log_uniform(0.3, 5))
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
