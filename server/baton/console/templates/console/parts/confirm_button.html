<button class="button danger {{ button_class }}" type="button" data-dialog="confirm-{{ row_id }}" aria-haspopup="dialog">{{ label }}</button>
