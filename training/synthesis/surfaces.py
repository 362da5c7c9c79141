"""Backgrounds that fill a scene."""

import random
from random import choice, randint, uniform

import cv2
import numpy as np

from .assets import Assets
from .geometry import GRID_X, GRID_Y
from .images import FloatImage, blend_images, blur_image, create_solid_image, scale_brightness
from .sampling import sample_boolean, sample_hsv, sample_log_uniform, sample_surface_color
from .textures import create_fractal_noise, create_noise, crop_texture, warp_randomly


def create_tinted_texture_surface(assets: Assets, color: FloatImage) -> FloatImage:
    grey = cv2.cvtColor(crop_texture(assets.textures), cv2.COLOR_RGB2GRAY) + 0.02
    gain = (grey / grey.mean()) ** sample_log_uniform(0.15, 2)
    return scale_brightness(create_solid_image(color), gain)


def create_texture_surface(assets: Assets, color: FloatImage) -> FloatImage:
    """A texture in color, or in about its own colours."""
    if sample_boolean(0.6):
        return create_tinted_texture_surface(assets, color)
    return crop_texture(assets.textures) * sample_hsv((0, 1), (0, 0.2), (0.6, 1.2))


def create_duotone_surface(assets: Assets, color: FloatImage) -> FloatImage:
    """Two superimposed textures at high contrast, like bark, cork, carpet or rust."""
    layers = [cv2.cvtColor(crop_texture(assets.textures), cv2.COLOR_RGB2GRAY) for _ in range(2)]
    first, second = ((layer - layer.mean()) / (layer.std() + 0.01) for layer in layers)
    second_color = choice([sample_surface_color(), color**2 * 0.4])
    surface = blend_images(create_solid_image(color), second_color, 0.4 + first * uniform(0.1, 0.5))
    return scale_brightness(surface, (1 + second * uniform(0, 0.3)).clip(0.1))


def create_plain_surface(assets: Assets, color: FloatImage) -> FloatImage:
    gain = 1 + create_fractal_noise() * sample_log_uniform(0.002, 0.06)
    return scale_brightness(create_solid_image(color), gain)


def create_wood_surface(assets: Assets, color: FloatImage) -> FloatImage:
    if sample_boolean(0.8):
        color = sample_hsv((0.03, 0.12), (0.2, 0.8), (0.25, 0.92))
    phase = GRID_Y / uniform(1.2, 9) + create_noise(randint(2, 4), randint(3, 12)) * uniform(1, 7)
    grain = (0.5 + 0.5 * np.sin(phase)) ** uniform(1, 5) * uniform(0, 0.5)
    grain += create_fractal_noise(uniform(5, 30)) * uniform(0.02, 0.12)
    if sample_boolean(0.5):
        plank_position = GRID_Y / uniform(25, 170) + uniform(0, 1)
        grain += np.sin(np.floor(plank_position) * uniform(1, 99)) * uniform(0, 0.2)
        grain += (plank_position % 1 < uniform(0.01, 0.05)) * np.float32(uniform(0.2, 0.8))
    surface = blend_images(create_solid_image(color), color**2 * 0.3, grain + 0.15)
    return warp_randomly(surface, uniform(1, 1.4))


def create_stone_surface(assets: Assets, color: FloatImage) -> FloatImage:
    """Marble veins, terrazzo or high-contrast relief such as bark and crumpled fabric."""
    noise = create_fractal_noise(choice([1, 1, 2, 5]))
    veins = np.exp(-np.abs(noise) * uniform(2, 14))
    patches = (noise - uniform(0, 1.2)) * uniform(0.3, 6)
    second_color = choice([sample_surface_color(), color * 0.4])
    surface = blend_images(create_solid_image(color), second_color, choice([veins, patches]))
    relief = cv2.Sobel(blur_image(np.abs(noise), uniform(0.6, 2.5)), -1, 0, 1)
    gain = 1 + relief / relief.std() * sample_log_uniform(0.01, 0.35)
    return warp_randomly(scale_brightness(surface, gain), uniform(1, 1.5))


def create_pattern_surface(assets: Assets, color: FloatImage) -> FloatImage:
    """Gingham, stripes, dots, grids, checks or weave; sometimes two superimposed."""
    surface = choice([create_plain_surface, create_texture_surface])(assets, color)
    for _ in range(choice([1, 1, 2])):
        period, duty = sample_log_uniform(5, 150), uniform(0.2, 0.6)
        distortion = create_noise(5, 5) * choice([0, 1, 4])
        u = (GRID_X + distortion) / period + uniform(0, 1)
        v = (GRID_Y + distortion.T) / (period * choice([1, 1, uniform(0.5, 3)])) + uniform(0, 1)
        u, v = u - np.floor(u), v - np.floor(v)
        match choice(["gingham", "stripes", "dots", "grid", "grid", "checks", "zigzag", "weave"]):
            case "gingham":
                coverage = 0.5 * (u < 0.5) + 0.5 * (v < 0.5)
            case "stripes":
                coverage = u < duty
            case "dots":
                coverage = np.hypot(u - 0.5, v - 0.5) < min(duty * 0.6, 9 / period)
            case "grid":
                coverage = np.minimum(u, v) < uniform(0.8, 3) / period
            case "checks":
                coverage = (u < 0.5) ^ (v < 0.5)
            case "zigzag":
                coverage = (v + np.abs(u - 0.5)) % 1 < duty
            case _:
                coverage = np.abs(u - 0.5) + np.abs(v - 0.5)
        coverage = blur_image(coverage.astype(np.float32), 0.6) * min(1, uniform(0.2, 1.6))
        surface = blend_images(surface, sample_surface_color(), coverage)
    return warp_randomly(surface, uniform(1, 1.45))


def create_fabric_surface(assets: Assets, color: FloatImage) -> FloatImage:
    """Canvas or linen: irregular warp and weft threads."""
    thread_count, segment_count = randint(70, 300), randint(6, 60)
    threads = create_noise(thread_count, segment_count) + create_noise(segment_count, thread_count)
    threads += create_noise(thread_count, thread_count)
    gain = 1 + threads * sample_log_uniform(0.015, 0.14)
    surface = scale_brightness(create_plain_surface(assets, color), gain)
    return warp_randomly(surface, uniform(1, 1.5))


def create_defocused_surface(assets: Assets, color: FloatImage) -> FloatImage:
    """Out-of-focus surroundings, as seen behind a hand-held sticker."""
    surface = crop_texture(assets.photos)[..., np.random.permutation(3)].copy()
    return blur_image(surface, sample_log_uniform(1.5, 10))


def create_surface(assets: Assets) -> FloatImage:
    weights = {
        create_plain_surface: 24,
        create_texture_surface: 22,
        create_duotone_surface: 8,
        create_wood_surface: 15,
        create_stone_surface: 13,
        create_pattern_surface: 16,
        create_fabric_surface: 10,
        create_defocused_surface: 4,
    }
    (create_base,) = random.choices(list(weights), list(weights.values()))
    surface = create_base(assets, sample_surface_color())
    if sample_boolean(0.15):  # Folds and quilting.
        folds = np.abs(create_noise(randint(2, 6), randint(3, 9))).clip(0, 1) ** 0.5
        surface = scale_brightness(surface, 1 - uniform(0.1, 0.6) * (1 - folds))
    return surface.clip(0, 1)
