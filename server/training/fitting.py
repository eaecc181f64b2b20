"""Fits the networks on one core and exports them to ONNX."""

from collections.abc import Callable, Sequence
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from app.speech.recognition import MODEL_INPUT_NAME
from training.contour_augmentation import augment_contours
from training.dataset import TRAINING_SEED, Example
from training.networks import SyllableNetwork, create_tone_network
from training.spectrogram_augmentation import augment_spectrograms

BATCH_SIZE = 64
SYLLABLE_STEP_COUNT = 1800
TONE_STEP_COUNT = 1200
MAX_LEARNING_RATE = 4e-3
WEIGHT_DECAY = 0.05
LABEL_SMOOTHING = 0.05


def train_syllable_model(examples: Sequence[Example], output_path: Path, time_stride: int) -> None:
    torch.manual_seed(TRAINING_SEED)
    network = SyllableNetwork(time_stride)
    fit_network(network, examples, SYLLABLE_STEP_COUNT, augment_spectrograms)
    export_network(network, examples[0], output_path)


def train_tone_model(examples: Sequence[Example], output_path: Path) -> None:
    torch.manual_seed(TRAINING_SEED)
    network = create_tone_network()
    fit_network(network, examples, TONE_STEP_COUNT, augment_contours)
    export_network(network, examples[0], output_path)


def fit_network(
    network: nn.Module,
    examples: Sequence[Example],
    step_count: int,
    augment_batch: Callable[[Tensor], Tensor],
) -> None:
    torch.set_num_threads(1)
    inputs = torch.from_numpy(np.stack([example.inputs for example in examples]))
    labels = torch.tensor([example.label for example in examples])
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, MAX_LEARNING_RATE, total_steps=step_count, pct_start=0.15
    )
    network.train()
    for batch_indices in torch.randint(len(examples), (step_count, BATCH_SIZE)):
        logits = network(augment_batch(inputs[batch_indices].float()))
        loss = functional.cross_entropy(
            logits, labels[batch_indices], label_smoothing=LABEL_SMOOTHING
        )
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        schedule.step()
    network.eval()


def export_network(network: nn.Module, example: Example, output_path: Path) -> None:
    batch = torch.from_numpy(example.inputs).float().unsqueeze(0)
    program = torch.onnx.export(network, (batch,), input_names=[MODEL_INPUT_NAME], verbose=False)
    # Node metadata holds stack traces with absolute paths.
    for node in program.model.graph:
        node.metadata_props.clear()
    program.save(output_path, external_data=False)
