<?xml version="1.0" encoding="utf-8"?>
<!-- The dark theme of src/theme/tokens.json. -->
<resources>
    <color name="background">#1C1C1E</color>
    <color name="card">#2C2C2E</color>
    <color name="field">#3A3A3C</color>
    <color name="border">#3A3A3C</color>
    <color name="text">#FFFFFF</color>
    <color name="muted">#AEAEB4</color>
    <color name="faint">#7C7C82</color>
    <color name="primary">#0A6CE8</color>
    <color name="on_primary">#FFFFFF</color>
    <color name="primary_soft">#1B3050</color>
    <color name="link">#6CB2FF</color>
    <color name="variable">#C9B5FF</color>
    <color name="success">#4CD771</color>
    <color name="warning">#FFB340</color>
    <color name="danger">#FF8078</color>
    <color name="raised">#4C4C50</color>
    <color name="scrim">#000000</color>
</resources>
