# Crossfades from one recording into another. headEnd and tailStart are
# fractions of each voiced part. With headEnd = 0 the output is the tail alone.
form Splice
    sentence headPath
    real headEnd
    sentence tailPath
    real tailStart
    sentence outputPath
endform

include readRecording.praat

crossfadeDuration = 0.03

@readRecording: tailPath$
cutTime = readRecording.voiceStart + tailStart * (readRecording.voiceEnd - readRecording.voiceStart)
tailSource = readRecording.sound
tailCutTime = cutTime - crossfadeDuration / 2
tailEndTime = readRecording.duration

if headEnd > 0
    @readRecording: headPath$
    cutTime = readRecording.voiceStart + headEnd * (readRecording.voiceEnd - readRecording.voiceStart)
    selectObject: readRecording.sound
    head = Extract part: 0, cutTime + crossfadeDuration / 2, "rectangular", 1, "no"
    headRms = Get root-mean-square: cutTime - crossfadeDuration / 2, cutTime + crossfadeDuration / 2
endif

# Praat concatenates in creation order, so the tail is extracted second.
selectObject: tailSource
Extract part: tailCutTime, tailEndTime, "rectangular", 1, "no"
if headEnd > 0
    tailRms = Get root-mean-square: 0, crossfadeDuration
    Multiply: headRms / tailRms
    plusObject: head
    Concatenate with overlap: crossfadeDuration
else
    Fade in: 0, 0, crossfadeDuration, "no"
endif
Scale peak: 0.5
Save as WAV file: outputPath$
