<?xml version="1.0" encoding="utf-8"?>
<!-- These values repeat darkColors in src/styles/colors.ts. -->
<resources>
    <color name="background">#0E1718</color>
    <color name="brand">#075957</color>
    <color name="primary">#5CD0CB</color>
</resources>
