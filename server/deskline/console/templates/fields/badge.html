<span class="state state-{{ data.tone }}">{{ data.label }}</span>
