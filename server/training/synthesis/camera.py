"""Photographs a sheet. Print and ink share one degradation, so sharpness cannot separate them."""

from dataclasses import dataclass
from random import Random

import cv2
import numpy as np

from training.synthesis.geometry import Array, create_noise, draw_polyline, interpolate_spline
from training.synthesis.sheet import Sheet


@dataclass(frozen=True)
class Conditions:
    """`is_downscaled` stands for a large photo, whose blur and JPEG blocks vanish on scaling."""

    text_size_px: float
    is_answered: bool
    is_downscaled: bool
    is_defocused: bool
    is_slanted: bool
    has_show_through: bool
    quarter_turn_count: int = 0

    @classmethod
    def choose(cls, rng: Random) -> "Conditions":
        return cls(
            text_size_px=rng.triangular(14.5, 31, 22.5),
            is_answered=rng.random() < 0.92,
            is_downscaled=rng.random() < 0.6,
            is_defocused=rng.random() < 0.24,
            is_slanted=rng.random() < 0.3,
            has_show_through=rng.random() < 0.3,
        )


@dataclass(frozen=True)
class Photograph:
    """`photo` is what the camera stores; the other layers are noise-free transmittances."""

    photo: Array
    print_layer: Array
    ink_layer: Array
    answered_layer: Array


def create_warp(rng: Random, shape: tuple[int, int], is_slanted: bool) -> Array:
    """Return the source coordinates of each pixel under perspective and paper curl."""
    height, width = shape
    corners = np.array([(0, 0), (width, 0), (width, height), (0, height)], np.float32)
    spread = width * (0.05 if is_slanted else 0.006)
    angle = rng.gauss(0, 4.5 if is_slanted else 0.8)
    rotation = cv2.getRotationMatrix2D((width / 2, height / 2), angle, 1)
    moved = cv2.transform(corners[None], rotation)[0]
    moved += np.array([(rng.gauss(0, spread), rng.gauss(0, spread)) for _ in corners], np.float32)
    if is_slanted:  # A page seen from an angle is sheared and foreshortened.
        shear = np.array(
            [[rng.gauss(1, 0.08), 0], [rng.gauss(0, 0.18), rng.gauss(0.97, 0.12)]], np.float32
        )
        moved = (moved - moved.mean(axis=0)) @ shear + moved.mean(axis=0)
    grid = np.dstack(np.meshgrid(np.arange(width, dtype="f4"), np.arange(height, dtype="f4")))
    warp: Array = cv2.perspectiveTransform(grid, cv2.getPerspectiveTransform(corners, moved))
    warp += create_noise(rng, grid.shape, 300) * rng.uniform(0, 7 if is_slanted else 1.5)
    if rng.random() < 0.3:
        cell_size = rng.uniform(35, 90)
        warp += create_noise(rng, grid.shape, cell_size) * cell_size * rng.uniform(0.005, 0.022)
    return warp


def create_back_layer(rng: Random, layer: Array, strength: float) -> Array:
    """Return `layer` as it shows through from the back: mirrored, soft and patchy."""
    mirrored = np.roll(1 - layer[:, ::-1], (rng.randrange(300), rng.randrange(300)), (0, 1))
    patches = create_noise(rng, layer.shape[:2], rng.uniform(2, 6)) * rng.uniform(0.1, 0.7) + 0.7
    soft = cv2.GaussianBlur(mirrored, (0, 0), rng.uniform(0.7, 1.6))
    return 1 - soft * (patches.clip(0, 1.5) * strength)[..., None]


def create_bleed_layer(rng: Random, ink_layer: Array) -> Array:
    """Return ink that has soaked through from the back, as sharp specks along its strokes."""
    specks = (
        create_noise(rng, ink_layer.shape[:2], rng.uniform(1.5, 3)) + rng.uniform(-0.7, 0.6)
    ).clip(0, 1)
    mirrored = np.roll(1 - ink_layer[:, ::-1], rng.randrange(300), 0)
    return 1 - mirrored * (specks * rng.uniform(0.3, 0.8))[..., None]


def create_creases(rng: Random, shape: tuple[int, int]) -> Array:
    creases = np.zeros(shape, np.uint8)
    for _ in range(rng.randint(1, 4)):
        points = [(rng.uniform(0, shape[1]), rng.uniform(0, shape[0])) for _ in range(2)]
        points.insert(1, np.mean(points, axis=0) + rng.gauss(0, 12))
        draw_polyline(
            creases, interpolate_spline(points), rng.uniform(15, 60), rng.choice((1, 3, 6, 14, 22))
        )
    shade = cv2.GaussianBlur(creases / np.float32(255), (0, 0), rng.uniform(1.5, 5))
    return (
        1 - (shade * (1 + create_noise(rng, shape, rng.uniform(3, 20)) * 0.25).clip(0))[..., None]
    )


def apply_lens(rng: Random, layers: list[Array], conditions: Conditions) -> list[Array]:
    if not conditions.is_downscaled:
        sigma = rng.uniform(0.15, 0.65)
        layers = [cv2.GaussianBlur(layer, (0, 0), sigma) for layer in layers]
    if not conditions.is_defocused:
        return layers
    sigma_x, sigma_y = rng.triangular(0.5, 2.1, 0.9), rng.triangular(0.5, 2.1, 0.9)
    share = (create_noise(rng, layers[0].shape[:2], 350) * 0.55 + 0.55).clip(0, 1)
    return [
        cv2.blendLinear(
            cv2.GaussianBlur(layer, (0, 0), sigma_x, sigmaY=sigma_y), layer, share, 1 - share
        )
        for layer in layers
    ]


def apply_copier(rng: Random, layers: list[Array]) -> list[Array]:
    """Make dark strokes solid and bold, and leave only the edges of pale ones."""
    gain, sharpening = rng.uniform(1.5, 3), rng.choice((0, rng.uniform(0.5, 2.5)))
    threshold = 0.94 - sharpening * rng.uniform(0, 0.1)
    layers = [layer + (layer - cv2.blur(layer, (3, 3))) * sharpening for layer in layers]
    return [1 - ((threshold - layer) * gain).clip(0, 1) for layer in layers]


def develop_photo(rng: Random, answered_layer: Array, is_downscaled: bool) -> Array:
    """Apply sharpening, lighting, sensor noise, colour bleeding and JPEG compression."""
    shape = answered_layer.shape[:2]
    image: Array = answered_layer
    if rng.random() < 0.5:
        strength = 0.6 if is_downscaled else 1
        blurred = cv2.GaussianBlur(image, (0, 0), rng.uniform(0.8, 2) * strength)
        amount = rng.uniform(0.2, 1.1) * strength
        image = cv2.addWeighted(image, 1 + amount, blurred, -amount, 0)
    if rng.random() < 0.25:  # A scanner clips the paper to white.
        image = image * rng.uniform(255, 275)
    else:
        lighting = 1 + create_noise(rng, shape, 250) * rng.uniform(0, 0.07)
        lighting += create_noise(rng, shape, rng.uniform(1, 2.5)) * rng.triangular(0, 0.028, 0)
        if rng.random() < 0.3:  # The fibres of newsprint.
            fibre_shape = (shape[0] // rng.randint(1, 4), shape[1] // rng.randint(1, 2))
            fibres = cv2.resize(create_noise(rng, fibre_shape, 1.1), shape[::-1])
            lighting += fibres * rng.uniform(0.01, 0.04)
        brightness = rng.uniform(130, 235)
        tint = np.diag([brightness * rng.gauss(1, 0.035) for _ in range(3)])
        image = cv2.multiply(cv2.transform(image, tint), cv2.merge([lighting] * 3))
        image = image + create_noise(rng, image.shape, 5) * rng.uniform(0, 1.6)
    photo = np.array(image.clip(0, 255), np.uint8)
    if is_downscaled:
        return photo
    options = [cv2.IMWRITE_JPEG_QUALITY, round(rng.triangular(45, 100, 95))]
    if rng.random() < 0.35:
        options += [cv2.IMWRITE_JPEG_SAMPLING_FACTOR, cv2.IMWRITE_JPEG_SAMPLING_FACTOR_444]
    _, jpeg = cv2.imencode(".jpg", photo, options)
    return np.asarray(cv2.imdecode(jpeg, cv2.IMREAD_COLOR))


def apply_printer(rng: Random, darkness: Array) -> Array:
    """Return `darkness` with toner that spreads or runs short, and a duplicator's ragged edges."""
    if rng.random() < 0.5:
        morph, max_share = rng.choice(((cv2.dilate, 1), (cv2.erode, 0.55)))
        share = rng.uniform(0.2, max_share)
        darkness = cv2.addWeighted(
            morph(darkness, np.ones((2, 2), np.uint8)), share, darkness, 1 - share, 0
        )
    if rng.random() < 0.2:
        offsets = create_noise(rng, (*darkness.shape[:2], 2), rng.uniform(2, 4)) * rng.triangular(
            0.2, 1.1, 0.3
        )
        darkness = cv2.remap(darkness, offsets, None, cv2.INTER_LINEAR | cv2.WARP_RELATIVE_MAP)
    return darkness


def photograph_sheet(rng: Random, sheet: Sheet, conditions: Conditions) -> Photograph:
    scale = conditions.text_size_px / sheet.em
    height, width = (round(length * scale) for length in sheet.image.shape[:2])
    warp = create_warp(rng, (height, width), conditions.is_slanted) / np.float32(scale)
    sigma = (rng.uniform(0.17, 0.3) if conditions.is_downscaled else 0.36) / scale

    def project(darkness: Array) -> Array:
        smoothed = cv2.GaussianBlur(darkness, (3, 3), sigma)
        return cv2.remap(smoothed, warp, None, cv2.INTER_LINEAR) * np.float32(1 / 255)

    def create_density(variation: float, grain: float) -> Array:
        density = 1 + create_noise(rng, (height, width), rng.uniform(8, 120)) * variation
        return density + create_noise(rng, (height, width), rng.uniform(1, 2.2)) * grain

    print_darkness = apply_printer(rng, 255 - sheet.image)
    density = create_density(rng.uniform(0, 0.08), rng.choice((0.01, 0.03, 0.06, 0.13)))
    density *= rng.uniform(0.85, 1.25)
    if rng.random() < 0.25:  # Print that fades towards one part of the page.
        density *= 1 - create_noise(rng, (height, width), 400).clip(0, 1.5) * rng.uniform(0.1, 0.35)
    print_layer = 1 - cv2.multiply(project(print_darkness), cv2.merge([density] * 3)).clip(0, 1)
    ink_layer = np.ones_like(print_layer)
    pens = [writer.pen for writer in sheet.writers] if conditions.is_answered else []
    for pen in pens:
        coverage = project(pen.render_coverage()) * create_density(pen.grain * 0.6, pen.grain)
        coverage = (coverage * rng.uniform(0.95, 1.25)).clip(0, 1)
        ink_layer *= cv2.merge([1 - coverage * (1 - max(0, value) / 255) for value in pen.color])
    if conditions.has_show_through:
        if rng.random() < 0.35:
            ink_layer *= create_bleed_layer(rng, ink_layer)
        else:
            ink_layer *= create_back_layer(rng, ink_layer, rng.uniform(0.1, 0.5))
        ink_layer *= create_back_layer(rng, print_layer, rng.uniform(0.03, 0.2))
    if rng.random() < 0.2:
        ink_layer *= create_creases(rng, (height, width))
    layers = [print_layer, ink_layer, print_layer * ink_layer]
    layers = apply_lens(rng, layers, conditions)
    if rng.random() < 0.08:
        layers = apply_copier(rng, layers)
    elif rng.random() < 0.3:  # A phone's tone curve, which darkens thin strokes.
        strength = rng.uniform(0.1, 0.7)
        layers = [layer * (layer * strength + (1 - strength)) for layer in layers]
    if rng.random() < 0.2:  # A camera that dulls colours, or a greyscale scan.
        saturation = rng.choice((0, 0.5, 0.7))
        matrix = np.eye(3) * saturation + (1 - saturation) / 3
        layers = [cv2.transform(layer, matrix) for layer in layers]
    layers = [develop_photo(rng, layers[2], conditions.is_downscaled), *layers]
    turn_count = conditions.quarter_turn_count
    return Photograph(*(np.ascontiguousarray(np.rot90(layer, turn_count)) for layer in layers))
