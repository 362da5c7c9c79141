"""Coordinate grids, distance fields and operations on binary masks."""

import math

import cv2
import numpy as np

from .images import SCENE_SIZE_PX, FloatImage, Mask

GRID_Y, GRID_X = np.mgrid[:SCENE_SIZE_PX, :SCENE_SIZE_PX].astype(np.float32)


def rotate_grid(center: np.ndarray, angle_radians: float) -> tuple[FloatImage, FloatImage]:
    x, y = GRID_X - float(center[0]), GRID_Y - float(center[1])
    cosine, sine = math.cos(angle_radians), math.sin(angle_radians)
    return x * cosine + y * sine, y * cosine - x * sine


def compute_box_depth(
    u: FloatImage, v: FloatImage, width: float, height: float, radius: float
) -> FloatImage:
    """Return the signed distance to a rounded rectangle's outline, positive inside."""
    u, v = np.abs(u) - (width / 2 - radius), np.abs(v) - (height / 2 - radius)
    return radius - cv2.magnitude(u.clip(0), v.clip(0)) - np.maximum(u, v).clip(None, 0)


def compute_distance(mask: np.ndarray) -> FloatImage:
    """Return each pixel's distance to the nearest zero of mask."""
    return cv2.distanceTransform(mask.astype(np.uint8), cv2.DIST_L2, cv2.DIST_MASK_5)


def fill_holes(mask: Mask) -> Mask:
    contours, _ = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    return cv2.drawContours(np.zeros_like(mask), contours, -1, 1, cv2.FILLED)


def close_mask(mask: Mask, radius: int) -> Mask:
    padding = radius + 2
    dilated = compute_distance(np.pad(mask, padding) == 0) <= radius
    closed = (compute_distance(dilated) > radius).astype(np.uint8)
    return closed[padding:-padding, padding:-padding] | mask


def compute_convex_hull(mask: Mask) -> np.ndarray:
    contours, _ = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    return cv2.convexHull(np.concatenate(contours))


def compute_solidity(mask: Mask) -> float:
    """Return the area of mask divided by the area of its convex hull."""
    if not mask.any():
        return 1
    return cv2.countNonZero(mask) / (cv2.contourArea(compute_convex_hull(mask)) + 1)
