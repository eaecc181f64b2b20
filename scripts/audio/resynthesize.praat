# Gives the voiced part of a recording a pitch contour, duration and RMS level
# by PSOLA. contour is a space-separated list of evenly spaced values in Hz.
form Resynthesize
    sentence inputPath
    sentence contour
    positive voicedDuration
    real levelDbfs
    sentence outputPath
endform

include readRecording.praat

maxPulseInterval = 0.016
insertedPulseInterval = 0.009
fadeInDuration = 0.004
fadeOutDuration = 0.05
decayCompression = 0.4
maxPeak = 0.9

@readRecording: inputPath$
sound = readRecording.sound
duration = readRecording.duration
voiceStart = readRecording.voiceStart
voiceEnd = readRecording.voiceEnd

# PSOLA leaves a span without glottal pulses at its original pitch. A low
# voicing threshold and inserted pulses extend it over creak and fast falls.
selectObject: sound
To Pitch (cc): 0.005, 70, 15, "no", 0.01, 0.2, 0.01, 0.6, 0.3, 250
plusObject: sound
pulses = To PointProcess (cc)
Remove points between: 0, voiceStart - 0.005
time = voiceStart
while time < voiceEnd
    pulseIndex = Get high index: time + 0.001
    nextTime = Get time from index: max(pulseIndex, 1)
    if nextTime = undefined or nextTime - time > maxPulseInterval
        nextTime = time + insertedPulseInterval
        Add point: nextTime
    endif
    time = nextTime
endwhile

# The stretch ramps up over the first 30% of the voiced part, so consonant
# transitions keep their speed. The mean factor yields voicedDuration.
rampFraction = 0.3
meanFactor = voicedDuration / (voiceEnd - voiceStart)
durationTier = Create DurationTier: "duration", 0, duration
Add point: voiceStart, 1
Add point: voiceStart + rampFraction * (voiceEnd - voiceStart), (meanFactor - rampFraction / 2) / (1 - rampFraction / 2)

# The recordings decay early, which would hide the final rise of tones 2 and 3.
selectObject: sound
To Intensity: 70, 0.005, "yes"
peakDb = Get maximum: voiceStart, voiceEnd, "none"
peakTime = Get time of maximum: voiceStart, voiceEnd, "none"
Down to IntensityTier
Formula: "if x > peakTime then (peakDb - self) * decayCompression else 0 fi"
plusObject: sound
sound = Multiply: "yes"

frequencies$# = splitByWhitespace$#(contour$)
pointCount = size(frequencies$#)
contourTier = Create PitchTier: "contour", 0, 1
for pointIndex to pointCount
    Add point: (pointIndex - 1) / (pointCount - 1), number(frequencies$#[pointIndex])
endfor

# The contour is in output time and the pitch tier is in input time.
stepCount = 24
pitchTier = Create PitchTier: "pitch", 0, duration
for stepIndex from 0 to stepCount
    time = voiceStart + (voiceEnd - voiceStart) * stepIndex / stepCount
    selectObject: durationTier
    outputTime = Get target duration: voiceStart, time
    selectObject: contourTier
    frequency = Get value at time: outputTime / voicedDuration
    selectObject: pitchTier
    Add point: time, frequency
endfor

selectObject: sound
manipulation = To Manipulation: 0.01, 70, 250
selectObject: manipulation, pulses
Replace pulses
selectObject: manipulation, pitchTier
Replace pitch tier
selectObject: manipulation, durationTier
Replace duration tier
selectObject: manipulation
# Praat copies unvoiced spans in random lengths; a seed makes builds repeatable.
random_initializeWithSeedUnsafelyButPredictably(1)
Get resynthesis (overlap-add)

endTime = voiceStart + voicedDuration
Extract part: 0, endTime, "rectangular", 1, "no"
Fade in: 0, 0, fadeInDuration, "no"
Fade out: 0, endTime, -fadeOutDuration, "no"
rms = Get root-mean-square: voiceStart, endTime
peak = Get absolute extremum: 0, 0, "none"
Multiply: min(10 ^ (levelDbfs / 20) / rms, maxPeak / peak)
Save as WAV file: outputPath$
