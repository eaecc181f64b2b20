"""Simulates other vocal tracts, tempos and microphones on a batch of spectrograms."""

import torch
from torch import Tensor
from torch.nn import functional

# Standard deviations, where an axis and the value range both run from -1 to 1.
FREQUENCY_WARP = 0.04
TIME_WARP = 0.06
EQUALIZER_GAIN = 0.16
LEVEL_ENVELOPE_GAIN = 0.07
CONTRAST = 0.12

MAX_MASKED_BAND_COUNT = 7
MAX_MASKED_FRAME_COUNT = 4


def augment_spectrograms(spectrograms: Tensor) -> Tensor:
    batch_size, band_count, frame_count = spectrograms.shape
    augmented = (
        _warp_axes(spectrograms) * (1 + CONTRAST * torch.randn(batch_size, 1, 1))
        + EQUALIZER_GAIN * generate_curves(batch_size, 7, band_count)[:, :, None]
        + LEVEL_ENVELOPE_GAIN * generate_curves(batch_size, 6, frame_count)[:, None, :]
    )
    normalized = (augmented - augmented.amax(dim=(1, 2), keepdim=True) + 1).clamp(min=-1)
    band_masks = _generate_masks(batch_size, band_count, MAX_MASKED_BAND_COUNT)
    frame_masks = _generate_masks(batch_size, frame_count, MAX_MASKED_FRAME_COUNT)
    return normalized.masked_fill(band_masks[:, :, None] | frame_masks[:, None, :], 0)


def _warp_axes(spectrograms: Tensor) -> Tensor:
    batch_size, band_count, frame_count = spectrograms.shape
    band_shifts = FREQUENCY_WARP * generate_curves(batch_size, 5, band_count)
    frame_shifts = TIME_WARP * generate_curves(batch_size, 5, frame_count)
    bands = torch.linspace(-1, 1, band_count) + band_shifts
    frames = torch.linspace(-1, 1, frame_count) + frame_shifts
    grid = torch.stack(torch.broadcast_tensors(frames[:, None, :], bands[:, :, None]), dim=3)
    warped = functional.grid_sample(
        spectrograms.unsqueeze(1), grid, padding_mode="border", align_corners=True
    )
    return warped.squeeze(1)


def generate_curves(batch_size: int, knot_count: int, length: int) -> Tensor:
    knots = torch.randn(batch_size, 1, knot_count)
    return functional.interpolate(knots, length, mode="linear", align_corners=True).squeeze(1)


def _generate_masks(batch_size: int, length: int, max_width: int) -> Tensor:
    offsets = torch.arange(length) - torch.randint(length, (batch_size, 1))
    return (offsets >= 0) & (offsets < torch.randint(max_width + 1, (batch_size, 1)))
