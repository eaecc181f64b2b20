"""The syllable and tone networks."""

import torch
from torch import Tensor, nn

from app.speech.features import (
    CONTOUR_CHANNEL_COUNT,
    CONTOUR_POINT_COUNT,
    MEL_BAND_COUNT,
    SPECTROGRAM_FRAME_COUNT,
)
from app.speech.pinyin import FULL_TONES, SYLLABLES
from training.phonology import split_syllable

HIDDEN_CHANNEL_COUNT = 96


class SyllableNetwork(nn.Module):
    """Scores a syllable as its initial plus its final, so syllables share their parts' examples."""

    def __init__(self, time_stride: int) -> None:
        super().__init__()
        self.encoder = nn.Sequential(
            _create_2d_block(1, 16, kernel_size=5, stride=(2, 2)),
            _create_2d_block(16, 32, kernel_size=3, stride=(2, time_stride)),
            _create_2d_block(32, 32, kernel_size=3, stride=(1, 1)),
            nn.MaxPool2d((2, 1)),
            nn.Flatten(1, 2),
            _create_1d_block(32 * MEL_BAND_COUNT // 8, HIDDEN_CHANNEL_COUNT),
        )
        self.position_embedding = nn.Parameter(
            torch.zeros(HIDDEN_CHANNEL_COUNT, SPECTROGRAM_FRAME_COUNT // (2 * time_stride))
        )
        self.residual_blocks = nn.ModuleList(
            _create_1d_block(HIDDEN_CHANNEL_COUNT, HIDDEN_CHANNEL_COUNT, dilation=dilation)
            for dilation in (1, 2, 4)
        )
        initials, finals = zip(*map(split_syllable, SYLLABLES), strict=True)
        self.initial_head = _PartHead([*initials, "non-speech"])
        self.final_head = _PartHead([*finals, "non-speech"])

    def forward(self, spectrograms: Tensor) -> Tensor:
        frames = self.encoder(spectrograms.unsqueeze(1)) + self.position_embedding
        for block in self.residual_blocks:
            frames = frames + block(frames)
        return self.initial_head(frames) + self.final_head(frames)


class _PartHead(nn.Module):
    """Pools the frames by attention and returns, for each class, the logit of its part."""

    def __init__(self, parts_by_class: list[str]) -> None:
        super().__init__()
        parts = sorted(set(parts_by_class))
        self.part_indices = nn.Buffer(torch.tensor([parts.index(part) for part in parts_by_class]))
        self.attention = nn.Conv1d(HIDDEN_CHANNEL_COUNT, 2, kernel_size=1)
        self.classifier = nn.Sequential(
            nn.Flatten(), nn.Dropout(0.2), nn.Linear(2 * HIDDEN_CHANNEL_COUNT, len(parts))
        )

    def forward(self, frames: Tensor) -> Tensor:
        pooled_frames = self.attention(frames).softmax(dim=2) @ frames.transpose(1, 2)
        return self.classifier(pooled_frames).index_select(1, self.part_indices)


def create_tone_network() -> nn.Module:
    return nn.Sequential(
        _create_1d_block(CONTOUR_CHANNEL_COUNT, 32),
        _create_1d_block(32, 48, stride=2),
        _create_1d_block(48, 48, stride=2),
        nn.Flatten(),
        nn.Dropout(0.2),
        nn.Linear(48 * CONTOUR_POINT_COUNT // 4, 64),
        nn.ReLU(inplace=True),
        nn.Linear(64, len(FULL_TONES)),
    )


def _create_1d_block(
    input_count: int, output_count: int, stride: int = 1, dilation: int = 1
) -> nn.Module:
    return nn.Sequential(
        nn.Conv1d(input_count, output_count, 3, stride, dilation, dilation, bias=False),
        nn.BatchNorm1d(output_count),
        nn.ReLU(inplace=True),
    )


def _create_2d_block(
    input_count: int, output_count: int, kernel_size: int, stride: tuple[int, int]
) -> nn.Module:
    block = nn.Sequential(
        nn.Conv2d(input_count, output_count, kernel_size, stride, kernel_size // 2, bias=False),
        nn.BatchNorm2d(output_count),
        nn.ReLU(inplace=True),
    )
    return block.to(memory_format=torch.channels_last)
