<resources>
    <color name="colorAccent">#B53C00</color>
    <color name="icon_background">#101214</color>
    <color name="window_background">#F7F5F0</color>
</resources>
