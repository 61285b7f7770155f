<?xml version="1.0" encoding="utf-8"?>
<!-- The light theme of src/theme/tokens.json. -->
<resources>
    <color name="background">#F2F2F7</color>
    <color name="card">#FFFFFF</color>
    <color name="field">#E9E9EE</color>
    <color name="border">#E0E0E6</color>
    <color name="text">#111114</color>
    <color name="muted">#5F5F66</color>
    <color name="faint">#8A8A90</color>
    <color name="primary">#0A6CE8</color>
    <color name="on_primary">#FFFFFF</color>
    <color name="primary_soft">#DFEBFC</color>
    <color name="link">#085FCE</color>
    <color name="variable">#6431C9</color>
    <color name="success">#17722F</color>
    <color name="warning">#945200</color>
    <color name="danger">#C4231A</color>
    <color name="raised">#FFFFFF</color>
    <color name="scrim">#000000</color>
</resources>
