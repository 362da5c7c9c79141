"""Objects that are not stickers and must be labelled as background."""

import math
import random
from random import choice, gauss, randint, uniform

import cv2
import numpy as np

from .artwork import create_icon_layer, render_text
from .geometry import compute_box_depth, rotate_grid
from .images import blend_images, blur_image, create_solid_image, scale_brightness
from .sampling import (
    sample_black,
    sample_boolean,
    sample_direction,
    sample_hsv,
    sample_ink_color,
    sample_point,
    sample_surface_color,
    sample_white,
)
from .scene import Scene
from .surfaces import create_plain_surface, create_surface
from .textures import create_noise


def draw_table_edge(scene: Scene) -> None:
    angle = randint(0, 3) * math.pi / 2 + gauss(0, choice([0.08, 0.4]))
    u, v = rotate_grid(sample_point(0), angle)
    depth = u + v * v * choice([0, 0, uniform(0, 0.002)]) - uniform(90, 175)
    floor = blur_image(create_surface(scene.assets), uniform(0.3, 2.9)) * uniform(0.4, 1)
    scene.draw_distractor(floor, depth, uniform(0, 4))


def draw_keyboard(scene: Scene) -> None:
    u, v = rotate_grid(sample_point(0.45), choice([0, math.pi / 2]) + gauss(0, 0.15))
    pitch, row_count, column_count = uniform(16, 55), randint(4, 6), randint(9, 14)
    region = compute_box_depth(u, v, column_count * pitch, row_count * pitch, 3)
    trackpad_axes = u, v - (row_count / 2 + 2.2) * pitch
    v = v + row_count * pitch / 2
    u = u + np.floor(v / pitch) * pitch * 0.35
    key_size = pitch * uniform(0.78, 0.93)
    u, v = u % pitch - pitch / 2, v % pitch - pitch / 2
    keys = np.minimum(compute_box_depth(u, v, key_size, key_size, pitch * 0.1), region)
    if sample_boolean(0.6):
        scene.draw_distractor(sample_surface_color(), region, 2)
    key_color = choice([sample_black, sample_black, sample_white])()
    legends = (create_noise(150, 150) * 2).clip(0, 1) * (keys > pitch * 0.3)
    scene.draw_distractor(
        blend_images(create_solid_image(key_color), 1 - key_color, legends), keys, 1
    )
    if sample_boolean(0.5):  # A trackpad.
        depth = compute_box_depth(*trackpad_axes, pitch * 6, pitch * 3.6, pitch * 0.2)
        gain = 1 + uniform(-0.15, 0.15) * depth.clip(0, 1) - 0.4 * np.exp(-np.abs(depth))
        scene.image = scale_brightness(scene.image, gain)


def draw_hand(
    scene: Scene, palm_center: np.ndarray, angle_radians: float, finger_count: int
) -> None:
    scale = uniform(70, 150)
    u, v = rotate_grid(palm_center, angle_radians)
    depth = compute_box_depth(u, v, scale * 1.9, scale * 1.7, scale * 0.6)
    depth = np.maximum(depth, compute_box_depth(u + scale * 2, v, scale * 4, scale * 1.2, 20))
    for index in random.sample(range(5), finger_count):
        finger_angle = (index - 2) * uniform(0.03, 0.22) + (0.6 if index == 4 else 0)
        length, width = scale * uniform(2.8, 4.4), scale * uniform(0.36, 0.46)
        along = u * math.cos(finger_angle) + v * math.sin(finger_angle) - length / 4
        across = v * math.cos(finger_angle) - u * math.sin(finger_angle)
        across -= (index - 2) * scale * 0.33
        finger = compute_box_depth(along, across, length / 1.6, width, width / 2)
        depth = np.maximum(depth, finger)
    skin_color = sample_hsv((-0.01, 0.08), (0.2, 0.6), (0.35, 0.98))
    skin = create_plain_surface(scene.assets, skin_color)
    creases = np.exp(-np.abs(create_noise(4, 7)) * 25) * uniform(0, 0.25)
    shading = uniform(0.3, 0.9) * np.exp(-depth.clip(0) / uniform(5, 20))
    shading += creases + 0.1 * create_noise(7, 7)
    scene.draw_distractor(blend_images(skin, skin_color**2 * 0.5, shading), depth, uniform(2, 14))


def draw_clutter(scene: Scene) -> None:
    """A pen, cable or shaded object such as a phone or cup at the frame edge."""
    direction = sample_direction()
    kind = choice(["pen", "cable", "object", "object"])
    if kind == "pen":
        u, v = rotate_grid(sample_point(0) + direction * uniform(100, 200), uniform(0, 7))
        width = uniform(7, 22)
        depth = compute_box_depth(u, v, uniform(160, 380), width, width / 2)
    elif kind == "cable":
        u, v = rotate_grid(sample_point(0.5), uniform(0, 7))
        depth = uniform(1, 5) - np.abs(v + np.sin(u / uniform(70, 200)) * uniform(0, 60))
    else:
        u, v = rotate_grid(sample_point(0) + direction * uniform(200, 270), uniform(0, 7))
        width = uniform(70, 200)
        radius = width * choice([0.05, 0.15, 0.5])
        depth = compute_box_depth(u, v, width * choice([1, 2]), width, radius)
        if sample_boolean(0.25):
            depth = np.minimum(depth, uniform(6, 25) - depth)
    color = blend_images(
        create_solid_image(sample_ink_color()), sample_ink_color(), u - uniform(20, 250)
    )
    relief = cv2.Sobel(np.minimum(depth, uniform(3, 25)), -1, 1, 0) * uniform(0.01, 0.05)
    gain = 0.9 + blur_image(relief, 1.5) + 0.1 * create_noise(6, 6)
    scene.draw_distractor(scale_brightness(color, gain), depth, uniform(2, 10))


def draw_dirt(scene: Scene) -> None:
    coverage = (create_noise(60, 60) - uniform(2.2, 3)).clip(0, 0.3) * 3
    color = choice([sample_black, sample_white])()
    scene.image = blend_images(scene.image, color, coverage * uniform(0.15, 0.8))


def draw_small_print(scene: Scene) -> None:
    text = render_text(scene.assets, randint(1, 4))
    transform = cv2.getRotationMatrix2D((0, 0), gauss(0, 10), uniform(30, 90) / max(text.shape))
    transform[:, 2] = sample_point(0.5)
    scene.draw_mark(text, transform, uniform(0.15, 0.8))


def draw_logo(scene: Scene) -> None:
    """Draw a maker's monochrome logo at the centre of the placement area."""
    logo, extent = create_icon_layer(scene.assets)[..., 3], uniform(25, 60)
    transform = cv2.getRotationMatrix2D((0, 0), gauss(0, 10), extent / max(logo.shape))
    transform[:, 2] = scene.placement_center - extent / 2
    scene.draw_mark(logo, transform, uniform(0.15, 1))


def draw_distractors(scene: Scene) -> None:
    for _ in range(choice([0] * 8 + [1, 1, 2])):
        draw_table_edge(scene)
    if sample_boolean(0.1):
        draw_keyboard(scene)
    if sample_boolean(0.2):
        choice([draw_dirt, draw_small_print, draw_logo])(scene)
    if sample_boolean(0.07):
        draw_hand(scene, sample_point(0.2), uniform(0, 2 * math.pi), 5)
    for _ in range(choice([0] * 6 + [1, 1, 3])):
        draw_clutter(scene)
