"""The inputs of the networks. Training imports this module, so a change needs new weights."""

from dataclasses import dataclass

import numpy as np

from app.speech.framing import (
    FRAMES_PER_SECOND,
    SAMPLE_RATE,
    FloatArray,
    compute_power_spectra,
    convert_to_decibels,
    resample_curve,
)
from app.speech.pitch import PitchTrack, find_pitch_candidates, track_pitch
from app.speech.segmentation import find_voiced_segment

MEL_WINDOW_LENGTH = 400
MEL_FFT_LENGTH = 512
MEL_BAND_COUNT = 48
MEL_RANGE_HZ = (80, 7600)
MEL_DYNAMIC_RANGE_DB = 60

# The initial consonant keeps its timing: these frames around the onset of voicing are taken as
# they are. The rest of the syllable is scaled to RHYME_FRAME_COUNT frames.
PRE_ONSET_FRAME_COUNT = 20
POST_ONSET_FRAME_COUNT = 6
RHYME_FRAME_COUNT = 22
SPECTROGRAM_FRAME_COUNT = PRE_ONSET_FRAME_COUNT + POST_ONSET_FRAME_COUNT + RHYME_FRAME_COUNT

CONTOUR_CHANNEL_COUNT = 6
CONTOUR_POINT_COUNT = 32
# Further below the peak, the pitch at the edges is mostly that of aspiration or reverberation.
CONTOUR_RANGE_DB = 16
TYPICAL_PITCH_HZ = 180
MIN_RELIABLE_PERIODICITY = 0.6
# A larger step between adjacent frames is taken for an octave error.
MAX_PITCH_STEP_SEMITONES = 9


@dataclass(frozen=True)
class ClipFeatures:
    spectrogram: FloatArray
    contour: FloatArray
    relative_semitones: FloatArray


def extract_features(samples: FloatArray) -> ClipFeatures:
    """Describe the loudest syllable in `samples`, or raise NoSpeechError."""
    candidates = find_pitch_candidates(samples)
    segment = find_voiced_segment(candidates)
    track = trim_quiet_edges(track_pitch(candidates, segment))
    return ClipFeatures(
        spectrogram=_build_spectrogram(samples, segment),
        contour=build_contour(track),
        relative_semitones=_compute_relative_semitones(track),
    )


def trim_quiet_edges(track: PitchTrack) -> PitchTrack:
    loud_indices = np.flatnonzero(track.levels_db >= track.levels_db.max() - CONTOUR_RANGE_DB)
    frames = slice(loud_indices[0], loud_indices[-1] + 1)
    return PitchTrack(track.levels_db[frames], track.semitones[frames], track.periodicities[frames])


def build_contour(track: PitchTrack) -> FloatArray:
    """Return pitch, its slope, periodicity, level, duration and register, each about -1 to 1."""
    semitones = resample_curve(_compute_relative_semitones(track), CONTOUR_POINT_COUNT)
    levels_db = resample_curve(track.levels_db - track.levels_db.max(), CONTOUR_POINT_COUNT)
    duration_seconds = len(track.semitones) / FRAMES_PER_SECOND
    channels = [
        np.clip(semitones / 5, -3, 3),
        np.clip(np.gradient(semitones), -2, 2),
        resample_curve(track.periodicities, CONTOUR_POINT_COUNT) * 2 - 1,
        np.maximum(levels_db / 15 + 1, -2),
        np.full(CONTOUR_POINT_COUNT, np.log(duration_seconds) + 1),
        np.full(CONTOUR_POINT_COUNT, np.median(track.semitones) / 12 - np.log2(TYPICAL_PITCH_HZ)),
    ]
    return np.stack(channels).astype(np.float32)


def _compute_relative_semitones(track: PitchTrack) -> FloatArray:
    """Return the pitch relative to its median, interpolated across unvoiced frames."""
    min_periodicity = min(MIN_RELIABLE_PERIODICITY, float(np.median(track.periodicities)))
    voiced_indices = np.flatnonzero(track.periodicities >= min_periodicity)
    semitones = np.unwrap(track.semitones, discont=MAX_PITCH_STEP_SEMITONES, period=12)
    voiced_semitones = semitones[voiced_indices]
    frame_indices = np.arange(len(track.semitones))
    return np.interp(frame_indices, voiced_indices, voiced_semitones - np.median(voiced_semitones))


def _build_spectrogram(samples: FloatArray, segment: slice) -> FloatArray:
    """Return MEL_BAND_COUNT by SPECTROGRAM_FRAME_COUNT log-mel values from -1 to 1."""
    mel_power = compute_power_spectra(samples, MEL_WINDOW_LENGTH, MEL_FFT_LENGTH) @ _MEL_FILTERS.T
    # Padding shifts the frames, so that index segment.start is the first frame before the onset.
    padded_power = np.pad(mel_power, ((PRE_ONSET_FRAME_COUNT, 0), (0, 0)))
    mel_db = convert_to_decibels(padded_power[segment.start : segment.stop + PRE_ONSET_FRAME_COUNT])

    rhyme_start = PRE_ONSET_FRAME_COUNT + POST_ONSET_FRAME_COUNT
    rhyme_positions = np.linspace(rhyme_start - 1, len(mel_db) - 1, RHYME_FRAME_COUNT + 1)[1:]
    frames_db = np.concatenate([mel_db[:rhyme_start], mel_db[rhyme_positions.round().astype(int)]])
    relative_db = np.maximum(frames_db - frames_db.max(), -MEL_DYNAMIC_RANGE_DB)
    spectrogram: FloatArray = (relative_db.T * 2 / MEL_DYNAMIC_RANGE_DB + 1).astype(np.float32)
    return spectrogram


def _build_mel_filters() -> FloatArray:
    """Return triangular filters with a pre-emphasis of 3 dB per octave above 500 Hz."""
    mel_corner_hz = 700
    lowest_hz, highest_hz = MEL_RANGE_HZ
    edges_hz = (
        np.geomspace(lowest_hz + mel_corner_hz, highest_hz + mel_corner_hz, MEL_BAND_COUNT + 2)
        - mel_corner_hz
    )
    frequencies = np.fft.rfftfreq(MEL_FFT_LENGTH, 1 / SAMPLE_RATE)
    triangles = [
        np.interp(frequencies, edges_hz[band : band + 3], [0, 1, 0])
        for band in range(MEL_BAND_COUNT)
    ]
    filters: FloatArray = (np.stack(triangles) * (1 + frequencies / 500)).astype(np.float32)
    return filters


_MEL_FILTERS = _build_mel_filters()
