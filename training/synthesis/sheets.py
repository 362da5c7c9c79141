"""Sticker sheets. Only the stickers are foreground, not the backing paper or its print."""

import random
from random import choice, gauss, randint, uniform

import cv2
import numpy as np

from .artwork import render_text
from .assets import Assets
from .geometry import compute_box_depth, rotate_grid
from .images import FloatImage
from .layouts import pack_stickers
from .sampling import sample_boolean, sample_hsv, sample_point, sample_white
from .scene import Scene
from .stickers import create_borderless_sticker, create_kiss_cut_sticker, render_sticker
from .surfaces import create_plain_surface

DESIGN_COUNT = 5
TITLE_HEIGHT_PX = 34


def sample_paper_color() -> FloatImage:
    return choice([sample_white(), sample_white(), sample_hsv((0, 1), (0.03, 0.3), (0.8, 0.98))])


def create_sheet_designs(
    assets: Assets, paper_color: FloatImage, recent_stickers: list[FloatImage]
) -> list[FloatImage]:
    match random.choices(["kiss_cut", "borderless", "mixed"], [40, 45, 15])[0]:
        case "kiss_cut":
            return [create_kiss_cut_sticker(assets, paper_color) for _ in range(DESIGN_COUNT)]
        case "borderless":
            return [
                render_sticker(lambda: create_borderless_sticker(assets), is_full_gamut=True)
                for _ in range(DESIGN_COUNT)
            ]
        case _:
            return recent_stickers


def draw_sticker_sheet(scene: Scene, paper_color: FloatImage, designs: list[FloatImage]) -> None:
    center, angle = sample_point(0.06), gauss(0, 0.1)
    width, height = uniform(190, 350), uniform(270, 380)
    u, v = rotate_grid(center, angle)
    depth = compute_box_depth(u, v, width, height, uniform(1, 18))
    scene.draw_distractor(create_plain_surface(scene.assets, paper_color), depth, uniform(0.5, 8))
    available_mask = depth > uniform(4, 12)
    if sample_boolean(0.6):
        available_mask &= v > TITLE_HEIGHT_PX + 6 - height / 2
        title = render_text(scene.assets, randint(1, 2))
        scale = min(0.7 * width / title.shape[1], 0.7 * TITLE_HEIGHT_PX / title.shape[0])
        transform = cv2.getRotationMatrix2D((0, 0), -np.degrees(angle), scale)
        offset = np.array([-title.shape[1] / 2, (8 - height / 2) / scale])
        transform[:, 2] = center + transform[:, :2] @ offset
        scene.draw_mark(title, transform, uniform(0.3, 1))
    scene.axis_scale = np.sqrt(scene.axis_scale)
    stickers = random.choices(designs, k=randint(8, 26))
    pack_stickers(scene, stickers, available_mask, uniform(55, 115))
