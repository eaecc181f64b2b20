"""Runs the syllable and tone networks."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
import onnxruntime

from app.speech.features import ClipFeatures
from app.speech.framing import FloatArray
from app.speech.pinyin import SYLLABLES
from app.speech.segmentation import NoSpeechError

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"
SYLLABLE_MODEL_FILE_NAME = "syllable.onnx"
TONE_MODEL_FILE_NAME = "tone.onnx"
MODEL_INPUT_NAME = "features"
# The syllable network's last output stands for voiced sounds that are not speech, such as a beep.
NON_SPEECH_INDEX = len(SYLLABLES)


@dataclass(frozen=True)
class Recognition:
    """Log-probability distances to the best class, in the order of SYLLABLES and FULL_TONES."""

    syllable_distances: FloatArray
    tone_distances: FloatArray


class Recognizer:
    def __init__(self, weights_directory: Path) -> None:
        self._syllable_session = _create_session(weights_directory / SYLLABLE_MODEL_FILE_NAME)
        self._tone_session = _create_session(weights_directory / TONE_MODEL_FILE_NAME)

    def classify_features(self, features: ClipFeatures) -> Recognition:
        syllable_logits = _compute_logits(self._syllable_session, features.spectrogram)
        if syllable_logits.argmax() == NON_SPEECH_INDEX:
            raise NoSpeechError("voiced segment is classified as non-speech")
        tone_logits = _compute_logits(self._tone_session, features.contour)
        return Recognition(
            syllable_distances=syllable_logits.max() - syllable_logits[:NON_SPEECH_INDEX],
            tone_distances=tone_logits.max() - tone_logits,
        )


def _create_session(model_path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    # Requests already run in parallel, and the networks are too small to gain from a thread pool.
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(model_path, options, providers=["CPUExecutionProvider"])


def _compute_logits(session: onnxruntime.InferenceSession, inputs: FloatArray) -> FloatArray:
    (logits,) = session.run(None, {MODEL_INPUT_NAME: inputs[np.newaxis]})
    return np.ravel(logits)
