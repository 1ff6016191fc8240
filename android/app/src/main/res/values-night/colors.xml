<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page_background">#0B1420</color>
    <color name="accent">#6DB6FF</color>
</resources>
