# Reads .path into .sound, without rumble, and sets .voiceStart and .voiceEnd
# to the bounds of its voiced part in seconds.
procedure readRecording: .path$
    Read from file: .path$
    .sound = Filter (stop Hann band): 0, 75, 20
    .duration = Get total duration
    .pitch = To Pitch (cc): 0.005, 90, 15, "no", 0.05, 0.55, 0.01, 0.35, 0.14, 280

    # This band excludes most of the energy of breath pops and fricatives.
    selectObject: .sound
    Filter (pass Hann band): 220, 1500, 60
    .intensity = To Intensity: 200, 0.005, "yes"
    .peakDb = Get maximum: 0, 0, "none"
    .peakTime = Get time of maximum: 0, 0, "none"

    # Voicing starts where the loud or periodic frames around the peak start.
    .voiceStart = .peakTime
    repeat
        .voiceStart -= 0.005
        selectObject: .pitch
        .frequency = Get mean: .voiceStart - 0.02, .voiceStart, "Hertz"
        selectObject: .intensity
        .levelDb = Get value at time: .voiceStart, "nearest"
        .isLoud = .levelDb <> undefined and .levelDb > .peakDb - 6
    until .voiceStart <= 0.01 or (.frequency = undefined and not .isLoud)

    # Creaky endings have no measurable pitch, so the end depends on level only.
    # It uses the full band, where a final nasal has most of its energy.
    selectObject: .sound
    .intensity = To Intensity: 200, 0.005, "yes"
    .peakDb = Get maximum: .voiceStart, .duration, "none"
    .voiceEnd = .duration
    repeat
        .voiceEnd -= 0.005
        .levelDb = Get value at time: .voiceEnd, "nearest"
    until .levelDb <> undefined and .levelDb > .peakDb - 18

    # Removes breath pops from the consonant, with a 20 ms crossfade.
    selectObject: .sound
    .highPassed = Filter (stop Hann band): 0, 200, 60
    selectObject: .sound
    Formula (part): 0, .voiceStart, 1, 1, "self + (object[readRecording.highPassed, col] - self) * min(1, (readRecording.voiceStart - x) / 0.02)"
endproc
