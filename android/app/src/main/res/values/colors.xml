<resources>
    <color name="accent">#14753A</color>
    <color name="window_background">#F3F6F3</color>
    <color name="launcher_background">#0D2B19</color>
    <color name="bootsplash_background">#0d2b19</color>
</resources>
