<resources>
    <color name="colorAccent">#FF7A3D</color>
    <color name="window_background">#101214</color>
</resources>
