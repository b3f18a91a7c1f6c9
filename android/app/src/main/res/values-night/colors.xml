<resources>
    <color name="accent">#4ADE80</color>
    <color name="window_background">#11141D</color>
</resources>
