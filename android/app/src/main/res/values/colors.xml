<resources>
    <color name="app_accent">#4ADDE9</color>
    <color name="app_background">#06131A</color>
</resources>
