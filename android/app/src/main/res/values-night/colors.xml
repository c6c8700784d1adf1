<resources>
    <color name="accent">#62C268</color>
    <color name="window_background">#080B09</color>
</resources>
