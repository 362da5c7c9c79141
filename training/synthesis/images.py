"""Pixel operations. Colour images are float32 sRGB in [0, 1]."""

import cv2
import numpy as np
from numpy.typing import NDArray

FloatImage = NDArray[np.floating]
Mask = NDArray[np.uint8]

SCENE_SIZE_PX = 384
SCENE_SHAPE = (SCENE_SIZE_PX, SCENE_SIZE_PX)


def create_solid_image(color: FloatImage, shape: tuple[int, ...] = SCENE_SHAPE) -> FloatImage:
    return np.repeat(np.tile(color.astype(np.float32), (1, shape[1], 1)), shape[0], axis=0)


def blend_images(base: FloatImage, overlay: FloatImage, alpha: FloatImage) -> FloatImage:
    """Composite overlay (an image or a colour) over base with per-pixel alpha."""
    if overlay.ndim == 1:
        overlay = create_solid_image(overlay, base.shape)
    alpha = np.clip(alpha, 0, 1).astype(np.float32, copy=False)
    return cv2.blendLinear(base, overlay, 1 - alpha, alpha)


def scale_brightness(image: FloatImage, gain: FloatImage | Mask) -> FloatImage:
    return image * cv2.cvtColor(gain.astype(np.float32, copy=False), cv2.COLOR_GRAY2RGB)


def blur_image(image: FloatImage, sigma: float) -> FloatImage:
    if sigma < 3:
        return cv2.GaussianBlur(image, (0, 0), sigma)
    reduced = cv2.resize(image, None, fx=0.25, fy=0.25, interpolation=cv2.INTER_AREA)
    return cv2.resize(cv2.GaussianBlur(reduced, (0, 0), sigma / 4), image.shape[1::-1])


def translate_image(image: FloatImage, offset: np.ndarray) -> FloatImage:
    return cv2.warpAffine(image, np.c_[np.eye(2), offset], image.shape[1::-1])
