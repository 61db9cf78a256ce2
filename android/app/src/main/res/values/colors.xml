<?xml version="1.0" encoding="utf-8"?>
<!-- These values repeat lightColors in src/styles/colors.ts. -->
<resources>
    <color name="background">#EEF4F5</color>
    <color name="brand">#087775</color>
    <color name="primary">#087775</color>
</resources>
