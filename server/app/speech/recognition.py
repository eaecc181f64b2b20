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
CONVERTED_SYLLABLE_MODEL_FILE_NAME = "syllable_converted.onnx"
TONE_MODEL_FILE_NAME = "tone.onnx"
MODEL_INPUT_NAME = "features"
# A syllable network's last output stands for voiced sounds that are not speech, such as a beep.
NON_SPEECH_INDEX = len(SYLLABLES)
MAX_NON_SPEECH_PROBABILITY = 0.5


@dataclass(frozen=True)
class Recognition:
    """Natural log-probabilities, in the order of SYLLABLES and FULL_TONES."""

    syllable_log_probabilities: FloatArray
    tone_log_probabilities: FloatArray


class Recognizer:
    def __init__(self, weights_directory: Path) -> None:
        self._syllable_sessions = [
            _create_session(weights_directory / file_name)
            for file_name in (SYLLABLE_MODEL_FILE_NAME, CONVERTED_SYLLABLE_MODEL_FILE_NAME)
        ]
        self._tone_session = _create_session(weights_directory / TONE_MODEL_FILE_NAME)

    def classify_features(self, features: ClipFeatures) -> Recognition:
        syllable_logits = np.mean(
            [_compute_logits(session, features.spectrogram) for session in self._syllable_sessions],
            axis=0,
        )
        non_speech_probability = np.exp(_compute_log_softmax(syllable_logits)[NON_SPEECH_INDEX])
        if non_speech_probability > MAX_NON_SPEECH_PROBABILITY:
            raise NoSpeechError("voiced segment is classified as non-speech")
        tone_logits = _compute_logits(self._tone_session, features.contour)
        return Recognition(
            syllable_log_probabilities=_compute_log_softmax(syllable_logits[:NON_SPEECH_INDEX]),
            tone_log_probabilities=_compute_log_softmax(tone_logits),
        )


def _create_session(model_path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    # Requests already run in parallel, and the networks are too small to gain from a thread pool.
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(model_path, options, providers=["CPUExecutionProvider"])


def _compute_logits(session: onnxruntime.InferenceSession, inputs: FloatArray) -> FloatArray:
    (logits,) = session.run(None, {MODEL_INPUT_NAME: inputs[np.newaxis]})
    return np.ravel(logits)


def _compute_log_softmax(logits: FloatArray) -> FloatArray:
    return logits - float(np.logaddexp.reduce(logits))
