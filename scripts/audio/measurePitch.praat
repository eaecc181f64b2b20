# Prints one line with the pitch in Hz of each 10 ms frame.
form Measure pitch
    sentence inputPath
endform

Read from file: inputPath$
To Pitch: 0.01, 65, 500
frameCount = Get number of frames
line$ = ""
for frameIndex to frameCount
    frequency = Get value in frame: frameIndex, "Hertz"
    line$ += fixed$(frequency, 1) + " "
endfor
appendInfoLine: line$
