"""The canvas on which distractors and stickers are drawn, with their contact shadows."""

import random
from random import choice, uniform

import cv2
import numpy as np

from .assets import Assets
from .images import (
    SCENE_SHAPE,
    SCENE_SIZE_PX,
    FloatImage,
    Mask,
    blend_images,
    blur_image,
    scale_brightness,
    translate_image,
)
from .sampling import sample_black, sample_boolean, sample_direction, sample_point, sample_white
from .textures import create_noise

# A sticker reflects a little more or less light than a surface of the same colour.
MEAN_STICKER_GAIN = 0.955
# The RGB tint of the light that remains in a full shadow: neutral, warm or cool.
FILL_LIGHT_COLORS = [(1.0, 1.0, 1.0), (2.0, 0.8, 0.3), (0.6, 1.0, 1.6)]


class Scene:
    """An image and its sticker coverage (mask), drawn back to front."""

    def __init__(self, assets: Assets, surface: FloatImage, is_photographed: bool = True) -> None:
        self.assets, self.image, self.is_photographed = assets, surface, is_photographed
        self.mask = np.zeros(SCENE_SHAPE, np.float32)
        self.shadow_direction = sample_direction()
        # Hard light, such as the sun or one lamp, casts long, dark shadows with sharp edges.
        self.has_hard_light = sample_boolean(0.25)
        self.shadow_gain = np.array(choice(FILL_LIGHT_COLORS)) * uniform(0.05, 0.18)
        self.max_gain_deviation = 0.075
        # Anisotropic scale caused by resizing a non-square photo to a square input.
        aspect_ratio = choice([1, 4 / 3, 4 / 3, 4 / 3, 1.5, 16 / 9, uniform(1, 2)])
        self.axis_scale = np.array(random.sample([1, 1 / aspect_ratio], 2))
        self.placement_center, self.placement_radius = sample_point(0), SCENE_SIZE_PX * 0.46

    def cast_shadow(
        self, image: FloatImage, alpha: FloatImage, elevation: float, strength: float
    ) -> FloatImage:
        softness = uniform(0.05, 0.4) if self.has_hard_light else uniform(0.2, 0.8)
        shadow = translate_image(alpha, elevation * self.shadow_direction)
        shadow = blur_image(shadow, 0.4 + elevation * softness)
        variation = cv2.resize((0.8 + 0.3 * create_noise(4, 4, 16)).clip(0.1, 1), alpha.shape[::-1])
        shadowed = cv2.transform(image, np.diag(self.shadow_gain).astype(np.float32))
        return blend_images(image, shadowed, strength * shadow * variation)

    def draw_distractor(self, color: FloatImage, alpha: FloatImage, elevation: float) -> None:
        alpha = alpha.clip(0, 1)
        shadowed = self.cast_shadow(self.image, alpha, elevation, uniform(0.1, 0.7))
        self.image = blend_images(shadowed, color, alpha)
        self.mask *= 1 - alpha

    def draw_mark(self, mark: Mask, transform: np.ndarray, opacity: float) -> None:
        """Print mark, a coverage from 0 to 255, on the surface in black or white."""
        blurred = blur_image(mark.astype(np.float32) / 255, 2)
        coverage = cv2.warpAffine(blurred, transform, SCENE_SHAPE) * opacity
        self.image = blend_images(self.image, choice([sample_black, sample_white])(), coverage)

    def compute_transform(
        self, sticker: FloatImage, extent: float, center: np.ndarray, angle_degrees: float
    ) -> np.ndarray:
        linear = cv2.getRotationMatrix2D((0, 0), angle_degrees, extent / max(sticker.shape))[:, :2]
        linear = linear * self.axis_scale[:, None]
        return np.c_[linear, center - linear @ np.array(sticker.shape[1::-1]) / 2]

    def draw_sticker(self, sticker: FloatImage, transform: np.ndarray, elevation: float) -> None:
        shadow_strength = uniform(0.02, 0.45)
        if self.has_hard_light:
            # Above 1, most of the shadow is at full depth.
            shadow_strength, elevation = uniform(0.4, 1.5), elevation * uniform(1, 2.5)
        margin_px = 14 + 2 * elevation
        height, width = sticker.shape[:2]
        corners = transform @ np.array([[0, width, 0, width], [0, 0, height, height], [1] * 4])
        left, top = (corners.min(1) - margin_px).astype(np.int32).clip(0, SCENE_SIZE_PX - 16)
        minimum_end = (left + 16, top + 16)
        right, bottom = (
            (corners.max(1) + margin_px).astype(np.int32).clip(minimum_end, SCENE_SIZE_PX)
        )
        region = np.s_[top:bottom, left:right]
        transform = transform - [[0, 0, left], [0, 0, top]]
        while abs(np.linalg.det(transform[:, :2])) < 0.16:
            sticker, transform = cv2.pyrDown(sticker), transform * (2, 2, 1)
        sticker = cv2.GaussianBlur(sticker, (3, 3), 0.7)
        warped = cv2.warpAffine(sticker, transform, (right - left, bottom - top))
        alpha = np.ascontiguousarray(warped[..., 3])
        shadow_strength *= self.is_photographed
        image = self.cast_shadow(self.image[region], alpha, elevation, shadow_strength)
        if self.is_photographed and sample_boolean(0.12):
            # The exposed white paper core along the cut edge.
            edge = translate_image(alpha, np.random.uniform(-1, 1, 2))
            image = blend_images(image, sample_white(), edge * uniform(0.2, 0.9))
        gain = MEAN_STICKER_GAIN + uniform(-1, 1) * self.max_gain_deviation
        color = cv2.cvtColor(warped, cv2.COLOR_RGBA2RGB) * gain
        self.image[region] = scale_brightness(image, 1 - alpha) + color
        self.mask[region] += alpha * (1 - self.mask[region])
