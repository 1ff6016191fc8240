<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page_background">#F7FCFF</color>
    <color name="accent">#1677D2</color>
</resources>
