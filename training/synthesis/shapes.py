"""Procedural sticker outlines, as binary masks."""

import math
from random import choice, randint, uniform

import cv2
import numpy as np

from .artwork import CENTER_PX, STICKER_SHAPE, STICKER_SIZE_PX
from .geometry import compute_distance
from .images import Mask
from .sampling import sample_boolean, sample_log_uniform


def create_shape_mask(width: float, height: float, shape: str) -> Mask:
    angles = np.linspace(0, 2 * math.pi, 240, endpoint=False)
    radii = np.ones_like(angles)
    match shape:
        case "hexagon":
            angles, radii = np.arange(6) * math.pi / 3 + math.pi / 6, np.ones(6)
        case "polygon":
            corner_count = choice([3, 4, 5, 8])
            angles = np.arange(corner_count) * 2 * math.pi / corner_count - math.pi / 2
            radii = np.ones(corner_count)
        case "rectangle":
            angles, radii = np.arange(4) * math.pi / 2 + math.pi / 4, np.full(4, math.sqrt(2))
        case "scalloped":
            radii -= uniform(0.04, 0.2) * np.abs(np.sin(angles * randint(5, 24) / 2))
        case "blob":
            waves = [0.05 * np.sin(angles * cycles + uniform(0, 7)) for cycles in range(2, 6)]
            radii = 0.8 + np.sum(waves, axis=0)
    points = np.stack([np.cos(angles) * width, np.sin(angles) * height], 1) * radii[:, None] / 2
    mask = np.zeros((STICKER_SIZE_PX, STICKER_SIZE_PX), np.uint8)
    cv2.fillPoly(mask, [(points + CENTER_PX).astype(np.int32)], 1)
    if shape in ("rectangle", "polygon") and sample_boolean(0.6):
        radius = uniform(0.03, 0.25) * min(width, height)
        mask = (compute_distance(compute_distance(mask) < radius) < radius).astype(np.uint8)
    return mask


def create_branched_mask() -> Mask:
    """Return curved or straight arms with side branches and an optional ring."""
    mask = np.zeros(STICKER_SHAPE, np.uint8)
    arm_count, thickness = randint(3, 10), sample_log_uniform(6, 24)
    irregularity, taper, branch_count = choice([0, 1]), choice([0, 0.7]), randint(0, 3)
    for arm_index in range(arm_count):
        angle = 2 * math.pi * (arm_index + irregularity * uniform(-0.4, 0.4)) / arm_count
        curvature, point = irregularity * uniform(-0.25, 0.25), np.full(2, CENTER_PX)
        for segment_index in range(10):
            angle += curvature
            width = max(3, round(thickness * (1 - taper * segment_index / 10)))
            strokes = [(angle, 16.0)]
            if segment_index in (6, 4, 8)[:branch_count]:
                strokes = [(angle - 0.8, 34.0), (angle + 0.8, 34.0), *strokes]
            for direction, length in strokes:
                end = point + length * np.array([math.cos(direction), math.sin(direction)])
                cv2.line(mask, point.astype(int), end.astype(int), 1, width)
            point = end
    if sample_boolean(0.6):
        ring_width = choice([cv2.FILLED, round(thickness)])
        radius = randint(20, 70 if ring_width == cv2.FILLED else 160)
        cv2.circle(mask, (int(CENTER_PX), int(CENTER_PX)), radius, 1, ring_width)
    return mask
