"""Simulates other pitch ranges, tempos and voice qualities on a batch of contours."""

import torch
from torch import Tensor

from app.speech.features import CONTOUR_POINT_COUNT
from training.spectrogram_augmentation import generate_curves


def augment_contours(contours: Tensor) -> Tensor:
    batch_size = len(contours)
    pitch, slope, periodicity, level, duration, register = contours.unbind(dim=1)
    range_factors = torch.empty(batch_size, 1).uniform_(-0.4, 0.35).exp()
    channels = [
        pitch * range_factors,
        slope * range_factors + 0.05 * torch.randn_like(slope),
        periodicity + 0.25 * generate_curves(batch_size, 8, CONTOUR_POINT_COUNT),
        level + 0.25 * generate_curves(batch_size, 8, CONTOUR_POINT_COUNT),
        duration + 0.25 * torch.randn(batch_size, 1),
        register + 0.15 * torch.randn(batch_size, 1),
    ]
    return torch.stack(channels, dim=1)
