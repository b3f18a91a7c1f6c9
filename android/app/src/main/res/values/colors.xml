<resources>
    <color name="forest_green">#166534</color>
    <color name="accent">@color/forest_green</color>
    <color name="window_background">#FFFFFF</color>
</resources>
